package servertest

import (
	"sync/atomic"
	"time"
)

// StartTime is where a test's clock begins: Friday 20:00 in Helsinki.
var StartTime = time.Date(2027, time.February, 12, 18, 0, 0, 0, time.UTC)

// Clock is a clock.Clock that moves only when told to.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return StartTime.Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(now.Sub(StartTime)))
}
