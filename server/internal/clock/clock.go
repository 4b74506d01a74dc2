// Package clock abstracts the current time, so that tests can advance it.
package clock

import "time"

// Clock supplies every timestamp that is stored or compared. SQL never calls now().
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time.
func (System) Now() time.Time { return time.Now() }
