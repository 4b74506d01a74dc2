package app

import (
	"quintet/server/internal/attachment"
	"quintet/server/internal/panel"
)

func wirePanel(_ *core, model panel.PanelModel, _ *attachment.Service) *panel.Service {
	return &panel.Service{Model: model}
}
