package crawlstore

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/idempotency"
	"hopline/internal/model"
	"hopline/internal/rules"
)

// StopAction is a member's action at one stop, which may have waited in an offline queue.
type StopAction struct {
	Change
	Member     *model.Participant
	Stop       *model.Stop
	OccurredAt time.Time
}

// ApplyStopAction runs apply once for key, if an action of key.UserID at occurredAt still counts for the crawl.
func (s Store) ApplyStopAction(
	ctx context.Context, key idempotency.Key, crawlID, stopID uuid.UUID, occurredAt *time.Time, apply func(StopAction) error,
) error {
	receivedAt := s.Clock.Now()
	_, err := idempotency.Run(s.DB.WithContext(ctx), key, receivedAt, func(tx *gorm.DB) (struct{}, error) {
		return struct{}{}, s.UpdateIn(tx, crawlID, func(change Change) (err error) {
			action := StopAction{Change: change}
			if action.Member, err = rules.RequireMember(change.Crawl, key.UserID); err != nil {
				return err
			}
			if action.OccurredAt, err = rules.ResolveOccurredAt(occurredAt, receivedAt); err != nil {
				return err
			}
			if err := rules.RequireInPlay(change.Crawl, action.OccurredAt, change.Now); err != nil {
				return err
			}
			if action.Stop, err = rules.RequireStop(change.Crawl, stopID); err != nil {
				return err
			}
			return apply(action)
		})
	})
	return err
}
