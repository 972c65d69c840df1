// Package race implements guessing, revealing and sabotage.
package race

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/bar"
	"hopline/internal/crawlstore"
	"hopline/internal/crawlview"
	"hopline/internal/idempotency"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/ratelimit"
	"hopline/internal/rules"
)

var guessLimit = ratelimit.Limit{
	Name: "guess", MaxCount: 5, Window: time.Minute,
	Message: "Your team has used its 5 guesses for this minute. Try again shortly.",
}

// ErrNotRacing refuses a team's action by a member without a team, or by a withdrawn one.
var ErrNotRacing = apperror.Forbidden("not_racing", "Only someone who is racing for a team can do that.")

// Service implements the race operations.
type Service struct {
	Store crawlstore.Store
}

// ConsumeGuess counts one attempt of teamID at a hidden stop, and refuses it past the limit. db
// must not be a transaction that a miss rolls back.
func ConsumeGuess(db *gorm.DB, teamID uuid.UUID, stop *model.Stop, now time.Time) error {
	return guessLimit.Consume(db, teamID.String()+stop.ID.String(), now)
}

// Guess unlocks the current hidden stop of the user's team when name is its bar's name.
func (s *Service) Guess(ctx context.Context, userID, crawlID uuid.UUID, name string) (openapi.GuessResult, error) {
	var result openapi.GuessResult
	err := s.Store.Update(ctx, crawlID, func(change crawlstore.Change) error {
		racer, err := requireRacer(change.Crawl, userID)
		if err != nil {
			return err
		}
		stop := rules.FindHiddenCurrentStop(change.Crawl, *racer.TeamID)
		if stop == nil {
			return apperror.Conflict("nothing_hidden", "Your team has no clue to solve right now.")
		}
		if err := ConsumeGuess(change.Tx, *racer.TeamID, stop, change.Now); err != nil || !rules.MatchesBarName(name, stop.Bar.Name) {
			return err
		}
		result = openapi.GuessResult{IsCorrect: true, Bar: new(bar.ToSummary(*stop.Bar))}
		return unlockStop(change, *racer.TeamID, stop, model.UnlockSolved)
	})
	return result, err
}

// Reveal lets the organiser unlock a team's current stop, and tells every member.
func (s *Service) Reveal(ctx context.Context, userID, crawlID, teamID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.LiveStates, func(change crawlstore.Change) error {
		team, err := rules.RequireTeam(change.Crawl, teamID)
		if err != nil {
			return err
		}
		stop := rules.FindHiddenCurrentStop(change.Crawl, teamID)
		if stop == nil {
			return apperror.Conflict("nothing_hidden", team.Name+" already knows where its next stop is.")
		}
		if err := unlockStop(change, teamID, stop, model.UnlockRevealed); err != nil {
			return err
		}
		return change.NotifyMembers(openapi.NotificationKindAnnouncement, &userID, fmt.Sprintf("revealed stop %d to %s.", stop.Position+1, team.Name))
	})
}

// Sabotage spends one sabotage of the user's team on freezing toTeamID.
func (s *Service) Sabotage(ctx context.Context, key idempotency.Key, crawlID, toTeamID uuid.UUID) (openapi.Sabotage, error) {
	return idempotency.Run(s.Store.DB.WithContext(ctx), key, s.Store.Clock.Now(), func(tx *gorm.DB) (view openapi.Sabotage, err error) {
		err = s.Store.UpdateIn(tx, crawlID, func(change crawlstore.Change) (err error) {
			view, err = freezeTeam(change, key.UserID, toTeamID)
			return err
		})
		return view, err
	})
}

func freezeTeam(change crawlstore.Change, userID, toTeamID uuid.UUID) (openapi.Sabotage, error) {
	racer, err := requireRacer(change.Crawl, userID)
	if err != nil {
		return openapi.Sabotage{}, err
	}
	target, err := rules.RequireTeam(change.Crawl, toTeamID)
	if err != nil {
		return openapi.Sabotage{}, err
	}
	if err := rules.CheckSabotage(change.Crawl, *racer.TeamID, target, change.Now); err != nil {
		return openapi.Sabotage{}, err
	}
	sabotage := &model.Sabotage{
		ID: uuid.Must(uuid.NewV7()), CrawlID: change.Crawl.ID, FromTeamID: *racer.TeamID, ToTeamID: toTeamID,
		ParticipantID: racer.ID, Kind: model.SabotageFreeze, CreatedAt: change.Now,
	}
	if err := change.Upsert(sabotage); err != nil {
		return openapi.Sabotage{}, err
	}
	err = change.Notify(rules.ListRacers(change.Crawl, toTeamID), openapi.NotificationKindFreeze, &userID, "froze your team for 5 minutes.")
	return crawlview.BuildSabotage(sabotage), err
}

func requireRacer(crawl *model.Crawl, userID uuid.UUID) (*model.Participant, error) {
	member, err := rules.RequireMember(crawl, userID)
	if err != nil {
		return nil, err
	}
	if err := cmp.Or(rules.RequireMode(crawl, model.ModeRace), rules.RequireState(crawl, model.StateLive)); err != nil {
		return nil, err
	}
	if !rules.IsRacing(member) {
		return nil, ErrNotRacing
	}
	return member, nil
}

func unlockStop(change crawlstore.Change, teamID uuid.UUID, stop *model.Stop, kind model.UnlockKind) error {
	return change.Upsert(&model.StopUnlock{StopID: stop.ID, TeamID: teamID, CrawlID: change.Crawl.ID, Kind: kind, CreatedAt: change.Now})
}
