package fake

import "quintet/server/internal/panel"

func getFixedReply(panel.Task) string { return "What would have to be true for that to work?" }
