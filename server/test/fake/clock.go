package fake

import (
	"sync/atomic"
	"time"
)

// Clock runs with the system's clock, ahead of it by the sum of the calls to Advance.
type Clock struct {
	offset atomic.Int64
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }
