// Package timezone resolves the time zone names that clients send.
package timezone

import (
	"time"
	_ "time/tzdata" // The server must not depend on the host's zoneinfo files.

	"hopline/internal/apperror"
)

// Parse returns the location with the given IANA name, or defaultLocation when name is nil.
func Parse(name *string, defaultLocation *time.Location) (*time.Location, error) {
	if name == nil {
		return defaultLocation, nil
	}
	location, err := time.LoadLocation(*name)
	if err != nil || location == time.Local {
		return nil, apperror.Invalid("invalid_time_zone", "We don't recognise your time zone. Check your phone's date and time settings.")
	}
	return location, nil
}
