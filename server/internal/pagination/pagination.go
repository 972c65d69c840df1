// Package pagination implements keyset paging of lists that are ordered by time and id, newest first.
package pagination

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
)

const (
	defaultLimit    = 30
	cursorSeparator = "_"
)

// Page selects the first Limit rows that sort before (BeforeTime, BeforeID).
type Page struct {
	BeforeTime time.Time
	BeforeID   uuid.UUID
	Limit      int
}

// Parse reads the cursor and limit query parameters. Without a cursor, the page starts after every row.
func Parse(cursor *string, limit *int) (Page, error) {
	page := Page{BeforeTime: time.Date(9999, 1, 1, 0, 0, 0, 0, time.UTC), BeforeID: uuid.Max, Limit: defaultLimit}
	if limit != nil {
		page.Limit = *limit
	}
	if cursor == nil || *cursor == "" {
		return page, nil
	}

	timeText, idText, _ := strings.Cut(*cursor, cursorSeparator)
	beforeTime, timeErr := time.Parse(time.RFC3339Nano, timeText)
	beforeID, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return Page{}, apperror.Invalid("invalid_cursor", "That list has changed. Refresh it and try again.")
	}
	page.BeforeTime, page.BeforeID = beforeTime, beforeID
	return page, nil
}

// Scope filters, orders and limits a query. It selects one row more than Limit, which Cut removes.
// The column names are interpolated into SQL and must be constants.
func (p Page) Scope(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(fmt.Sprintf("(%s, %s) < (?, ?)", timeColumn, idColumn), p.BeforeTime, p.BeforeID).
			Order(fmt.Sprintf("%s DESC, %s DESC", timeColumn, idColumn)).
			Limit(p.Limit + 1)
	}
}

// Cut trims rows to the page's limit and returns the next page's cursor, or nil on the last page.
func Cut[Row any](page Page, rows []Row, getKey func(Row) (time.Time, uuid.UUID)) ([]Row, *string) {
	if len(rows) <= page.Limit {
		return rows, nil
	}
	lastTime, lastID := getKey(rows[page.Limit-1])
	return rows[:page.Limit], new(lastTime.UTC().Format(time.RFC3339Nano) + cursorSeparator + lastID.String())
}
