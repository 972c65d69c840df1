// Package golf stores pub golf scores.
package golf

import (
	"context"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/idempotency"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// Service implements the golf operations.
type Service struct {
	Store crawlstore.Store
}

// SaveScore stores the sips or the skip of one hole. An entry that a later tap has superseded is
// accepted and changes nothing.
func (s *Service) SaveScore(ctx context.Context, key idempotency.Key, crawlID, stopID uuid.UUID, input openapi.GolfScoreInput) error {
	return s.Store.ApplyStopAction(ctx, key, crawlID, stopID, input.OccurredAt, func(action crawlstore.StopAction) error {
		if err := rules.RequireMode(action.Crawl, model.ModeGolf); err != nil {
			return err
		}
		if isSkipped := input.IsSkipped != nil && *input.IsSkipped; isSkipped == (input.Sips != nil) {
			return apperror.Invalid("invalid_score", "Enter your sips or skip the hole.")
		}
		player, err := resolvePlayer(action, input.UserID)
		if err != nil {
			return err
		}
		incoming := &model.GolfScore{
			StopID: stopID, ParticipantID: player.ID, CrawlID: crawlID,
			Sips: input.Sips, IsOrganiserEntry: player != action.Member, OccurredAt: action.OccurredAt,
		}
		if stored := rules.FindGolfScore(action.Crawl, player.ID, stopID); stored != nil {
			if incoming.OccurredAt.Before(stored.OccurredAt) {
				return nil
			}
			if err := rules.CheckScoreOverwrite(action.Crawl, stored, action.Member); err != nil {
				return err
			}
		}
		return action.Upsert(incoming)
	})
}

// resolvePlayer returns the member whose score it is. Only the organiser may name someone else.
func resolvePlayer(action crawlstore.StopAction, playerUserID *uuid.UUID) (*model.Participant, error) {
	if playerUserID == nil || *playerUserID == *action.Member.UserID {
		return action.Member, nil
	}
	if _, err := rules.RequireOrganiser(action.Crawl, *action.Member.UserID); err != nil {
		return nil, err
	}
	return rules.RequireTargetMember(action.Crawl, *playerUserID)
}
