package app

import "quintet/server/internal/attachment"

func wireAttachments(c *core) *attachment.Service {
	return attachment.NewService(c.pool, c.storage, c.clock, c.logger)
}
