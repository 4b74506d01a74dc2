package app

import "quintet/server/internal/attachment"

func wireAttachments(_ *core) *attachment.Service {
	return &attachment.Service{}
}
