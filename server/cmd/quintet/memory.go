package main

import (
	"os"
	"runtime/debug"
)

const (
	// On two cores, Go's default of 100 collects often enough to delay one round in twenty.
	defaultGCPercent = 400
	// The soft limit keeps that percentage from multiplying the memory of a large upload.
	defaultMemoryLimitBytes = 768 << 20
)

// tuneGarbageCollector trades memory for latency, unless GOGC or GOMEMLIMIT says otherwise.
func tuneGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
}
