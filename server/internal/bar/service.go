// Package bar finds bars and manages what users add to them: favourites, tag votes and missing bars.
package bar

import (
	"gorm.io/gorm"

	"hopline/internal/clock"
	"hopline/internal/usersummary"
)

// Service implements the bar operations.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Users usersummary.Builder
}
