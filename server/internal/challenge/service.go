// Package challenge records self-reported challenges.
package challenge

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/idempotency"
	"hopline/internal/model"
	"hopline/internal/points"
	"hopline/internal/rules"
)

// Service implements the challenge operations.
type Service struct {
	Store crawlstore.Store
}

// Complete marks the stop's challenge as done by key.UserID. The points are awarded once per user and stop.
func (s *Service) Complete(ctx context.Context, key idempotency.Key, crawlID, stopID uuid.UUID, occurredAt *time.Time) error {
	return s.Store.ApplyStopAction(ctx, key, crawlID, stopID, occurredAt, func(action crawlstore.StopAction) error {
		// This check comes first, so that the reply does not tell whether a hidden stop has a challenge.
		if rules.FindVisit(action.Crawl, action.Member.ID, stopID) == nil {
			return apperror.Conflict("not_checked_in", "Check in at this stop before you do its challenge.")
		}
		if action.Stop.ChallengeText == "" {
			return apperror.Conflict("no_challenge", "This stop has no challenge.")
		}
		if rules.HasCompletedChallenge(action.Crawl, action.Member.ID, stopID) {
			return nil
		}
		completion := &model.ChallengeCompletion{StopID: stopID, ParticipantID: action.Member.ID, CrawlID: crawlID, OccurredAt: action.OccurredAt}
		if err := action.Upsert(completion); err != nil {
			return err
		}
		return points.Award(action.Tx, key.UserID, &crawlID, model.ReasonChallenge, action.OccurredAt)
	})
}
