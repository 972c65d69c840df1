// Package clock provides the current time through an interface that tests can replace.
package clock

import "time"

// Clock tells the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns UTC at millisecond precision, which survives both PostgreSQL and a JavaScript Date.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
