// Package results builds the standings and points of a crawl.
package results

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hopline/internal/crawlstore"
	"hopline/internal/crawlview"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/points"
	"hopline/internal/rules"
)

// Service implements the results operation.
type Service struct {
	Store crawlstore.Store
	Views crawlview.Builder
}

// Get returns the results of a finished crawl, or of a live one so far.
func (s *Service) Get(ctx context.Context, userID, crawlID uuid.UUID) (openapi.Results, error) {
	crawl, err := s.Store.Load(ctx, crawlID)
	if err != nil {
		return openapi.Results{}, err
	}
	viewer, err := rules.RequireMember(crawl, userID)
	if err != nil {
		return openapi.Results{}, err
	}
	if err := rules.RequireState(crawl, model.StateLive, model.StateFinished); err != nil {
		return openapi.Results{}, err
	}
	subtotals, err := points.LoadSubtotals(s.Store.DB.WithContext(ctx), crawlID)
	if err != nil {
		return openapi.Results{}, err
	}
	now, standings := s.Store.Clock.Now(), rules.RankTeams(crawl)
	results := openapi.Results{
		Crawl:            s.Views.BuildCrawl(crawl, viewer),
		IsFinal:          rules.IsFinal(crawl, now),
		WinnerTeamID:     crawl.WinnerTeamID,
		Players:          s.buildPlayers(crawl, standings, subtotals),
		Teams:            buildTeams(crawl, standings),
		Sabotages:        make([]openapi.Sabotage, len(crawl.Sabotages)),
		Golf:             crawlview.BuildGolfCard(crawl),
		ReachedStopCount: len(rules.GetOwnProgress(crawl, viewer)),
		DurationS:        int(getEndTime(crawl, now).Sub(*crawl.StartedAt).Seconds()),
		MyPoints:         points.SumForUser(subtotals, userID),
		MyPointLines:     buildPointLines(subtotals, userID),
	}
	for index := range crawl.Sabotages {
		results.Sabotages[index] = crawlview.BuildSabotage(&crawl.Sabotages[index])
	}
	for _, stop := range crawl.Stops[:results.ReachedStopCount] {
		results.WalkedDistanceM += stop.LegDistanceM
	}
	return results, nil
}

func getEndTime(crawl *model.Crawl, now time.Time) time.Time {
	if crawl.FinishedAt != nil {
		return *crawl.FinishedAt
	}
	return now
}

func buildTeams(crawl *model.Crawl, standings []rules.TeamStanding) []openapi.TeamResult {
	teams := make([]openapi.TeamResult, len(standings))
	for index, standing := range standings {
		stopTimes := make([]openapi.StopTime, len(standing.Progress))
		previousAt := *crawl.StartedAt
		for position, reachedAt := range standing.Progress {
			stopTimes[position] = openapi.StopTime{
				StopID: crawl.Stops[position].ID, ReachedAt: reachedAt, DurationS: int(reachedAt.Sub(previousAt).Seconds()),
			}
			previousAt = reachedAt
		}
		teams[index] = openapi.TeamResult{
			TeamID: standing.Team.ID, Rank: standing.Rank, Progress: standing.CompletedCount,
			FinishedAt: standing.FinishedAt, StopTimes: stopTimes,
		}
	}
	return teams
}

func buildPointLines(subtotals []points.Subtotal, userID uuid.UUID) []openapi.PointLine {
	lines := []openapi.PointLine{}
	for _, subtotal := range subtotals {
		if subtotal.UserID == userID {
			lines = append(lines, openapi.PointLine{Reason: openapi.PointReason(subtotal.Reason), Count: subtotal.Count, Points: subtotal.Points})
		}
	}
	return lines
}
