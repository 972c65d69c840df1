// Package rules holds the crawl, check-in, race and golf rules as pure functions of a loaded crawl.
//
// Progress, freezes, visibility and results are derived from stored facts on every call. A late
// arrival from an offline queue is therefore one more fact and needs no repair step.
package rules

import (
	"fmt"
	"slices"
	"time"

	"hopline/internal/apperror"
	"hopline/internal/model"
)

// Limits of a crawl.
const (
	MinStopCount        = 2
	MaxStopCount        = 18
	MaxParticipantCount = 200

	// EarlyStartWindow is how long before StartAt the organiser may start.
	EarlyStartWindow = 60 * time.Minute
	// MaxLiveDuration is the time from the actual start to the automatic finish.
	MaxLiveDuration = 12 * time.Hour
	// LateArrivalWindow is how long after the finish a queued action still counts.
	LateArrivalWindow = time.Hour
)

// Sets of states in which an action is allowed.
var (
	DraftStates      = []model.CrawlState{model.StateDraft}
	UpcomingStates   = []model.CrawlState{model.StateUpcoming}
	LiveStates       = []model.CrawlState{model.StateLive}
	UnstartedStates  = []model.CrawlState{model.StateDraft, model.StateUpcoming}
	JoinableStates   = []model.CrawlState{model.StateUpcoming, model.StateLive}
	ChangeableStates = []model.CrawlState{model.StateDraft, model.StateUpcoming, model.StateLive}
)

var stateRefusals = map[model.CrawlState]string{
	model.StateDraft:     "This crawl is still a draft. Publish it first.",
	model.StateUpcoming:  "This crawl is published but hasn't started yet.",
	model.StateLive:      "This crawl has already started.",
	model.StateFinished:  "This crawl has finished.",
	model.StateCancelled: "This crawl was cancelled.",
}

// RequireState refuses a crawl whose state is none of allowed.
func RequireState(crawl *model.Crawl, allowed ...model.CrawlState) error {
	if slices.Contains(allowed, crawl.State) {
		return nil
	}
	return apperror.Conflict("wrong_state", stateRefusals[crawl.State])
}

// RequireMinStopCount refuses a stopCount below MinStopCount.
func RequireMinStopCount(stopCount int) error {
	if stopCount < MinStopCount {
		return apperror.Conflict("too_few_stops", fmt.Sprintf("A crawl needs at least %d stops.", MinStopCount))
	}
	return nil
}

// CheckStart reports why an upcoming crawl cannot start at now.
func CheckStart(crawl *model.Crawl, now time.Time) error {
	if crawl.StartAt.Sub(now) > EarlyStartWindow {
		return apperror.Conflict("too_early", "You can start this crawl from 60 minutes before its start time.")
	}
	if crawl.Mode == model.ModeRace && len(ListActiveTeams(crawl)) < 2 {
		return apperror.Conflict("too_few_teams", "A race needs two teams with at least one member each.")
	}
	return nil
}

// GetDeadline returns the time at which a started crawl finishes by itself.
func GetDeadline(crawl *model.Crawl) time.Time {
	return crawl.StartedAt.Add(MaxLiveDuration)
}

// IsOverdue reports whether a crawl is stored as live although its deadline has passed.
func IsOverdue(crawl *model.Crawl, now time.Time) bool {
	return crawl.State == model.StateLive && !now.Before(GetDeadline(crawl))
}

// IsFinal reports whether the result can no longer change.
func IsFinal(crawl *model.Crawl, now time.Time) bool {
	return crawl.State == model.StateFinished && now.Sub(*crawl.FinishedAt) > LateArrivalWindow
}

// IsInPlay reports whether an action tapped at occurredAt and received at now counts for the crawl.
func IsInPlay(crawl *model.Crawl, occurredAt, now time.Time) bool {
	if crawl.State == model.StateFinished {
		return occurredAt.Before(*crawl.FinishedAt) && !IsFinal(crawl, now)
	}
	return crawl.State == model.StateLive
}

// RequireInPlay refuses an action for which IsInPlay is false.
func RequireInPlay(crawl *model.Crawl, occurredAt, now time.Time) error {
	if IsInPlay(crawl, occurredAt, now) {
		return nil
	}
	if IsFinal(crawl, now) {
		return apperror.Conflict("result_final", "This crawl has finished and its result is final.")
	}
	return RequireState(crawl, model.StateLive)
}
