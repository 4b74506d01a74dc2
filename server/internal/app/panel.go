package app

import (
	"quintet/server/internal/attachment"
	"quintet/server/internal/panel"
)

func wirePanel(_ *core, _ panel.PanelModel, _ *attachment.Service) *panel.Service {
	return &panel.Service{}
}
