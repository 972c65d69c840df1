// Package points writes the points ledger and keeps users.points_total equal to it.
package points

import (
	"bytes"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/model"
)

var pointsByReason = map[model.PointReason]int{
	model.ReasonCheckIn:   10,
	model.ReasonChallenge: 15,
	model.ReasonRaceWin:   50,
	model.ReasonGolfWin:   30,
}

// GetValue returns the points that reason earns.
func GetValue(reason model.PointReason) int {
	return pointsByReason[reason]
}

// Award adds one event to the ledger. crawlID is nil outside a crawl.
func Award(tx *gorm.DB, userID uuid.UUID, crawlID *uuid.UUID, reason model.PointReason, earnedAt time.Time) error {
	event := model.PointEvent{
		ID: uuid.Must(uuid.NewV7()), UserID: userID, CrawlID: crawlID, Reason: reason, Points: GetValue(reason), CreatedAt: earnedAt,
	}
	if err := tx.Create(&event).Error; err != nil {
		return fmt.Errorf("insert %s point event: %w", reason, err)
	}
	return addToTotal(tx, userID, event.Points)
}

// SetWinners makes winnerIDs the only holders of the crawl's win points, and can be repeated. The
// caller holds the crawl's row lock.
func SetWinners(tx *gorm.DB, crawlID uuid.UUID, reason model.PointReason, winnerIDs []uuid.UUID, wonAt time.Time) error {
	var events []model.PointEvent
	if err := tx.Where("crawl_id = ? AND reason = ?", crawlID, reason).Find(&events).Error; err != nil {
		return fmt.Errorf("load %s point events: %w", reason, err)
	}
	eventsByUserID := map[uuid.UUID]model.PointEvent{}
	for _, event := range events {
		eventsByUserID[event.UserID] = event
	}
	// Users are updated in id order, so that two crawls with the same winners cannot deadlock.
	userIDs := slices.AppendSeq(slices.Clone(winnerIDs), maps.Keys(eventsByUserID))
	slices.SortFunc(userIDs, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	for _, userID := range slices.Compact(userIDs) {
		var err error
		if event, isAwarded := eventsByUserID[userID]; !isAwarded {
			err = Award(tx, userID, &crawlID, reason, wonAt)
		} else if !slices.Contains(winnerIDs, userID) {
			err = revokeEvent(tx, event)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func revokeEvent(tx *gorm.DB, event model.PointEvent) error {
	if err := tx.Delete(&event).Error; err != nil {
		return fmt.Errorf("delete point event %s: %w", event.ID, err)
	}
	return addToTotal(tx, event.UserID, -event.Points)
}

func addToTotal(tx *gorm.DB, userID uuid.UUID, points int) error {
	if err := tx.Exec("UPDATE users SET points_total = points_total + ? WHERE id = ?", points, userID).Error; err != nil {
		return fmt.Errorf("add %d to points_total: %w", points, err)
	}
	return nil
}

// Subtotal sums one user's events of one reason.
type Subtotal struct {
	UserID uuid.UUID
	Reason model.PointReason
	Count  int
	Points int
}

// LoadSubtotals returns the points earned in a crawl, largest subtotal first.
func LoadSubtotals(db *gorm.DB, crawlID uuid.UUID) ([]Subtotal, error) {
	var subtotals []Subtotal
	err := db.Raw(`SELECT user_id, reason, count(*) AS count, sum(points) AS points FROM point_events
		WHERE crawl_id = ? GROUP BY user_id, reason ORDER BY sum(points) DESC, reason`, crawlID).Scan(&subtotals).Error
	if err != nil {
		return nil, fmt.Errorf("sum the points of crawl %s: %w", crawlID, err)
	}
	return subtotals, nil
}

// SumForUser returns the points of userID among subtotals.
func SumForUser(subtotals []Subtotal, userID uuid.UUID) int {
	sum := 0
	for _, subtotal := range subtotals {
		if subtotal.UserID == userID {
			sum += subtotal.Points
		}
	}
	return sum
}
