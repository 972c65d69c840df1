package crawlstore

import (
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/points"
	"hopline/internal/rules"
)

// Settle ends a change: it raises the revision and brings the stored result and the win points in
// line with the stored facts. Repeating it awards nothing twice.
func (c Change) Settle() error {
	if err := c.Tx.Exec("UPDATE crawls SET revision = revision + 1 WHERE id = ?", c.Crawl.ID).Error; err != nil {
		return fmt.Errorf("raise the revision of crawl %s: %w", c.Crawl.ID, err)
	}
	isStartedRace := c.Crawl.Mode == model.ModeRace && c.Crawl.StartedAt != nil
	isFinishedGolf := c.Crawl.Mode == model.ModeGolf && c.Crawl.State == model.StateFinished
	if !isStartedRace && !isFinishedGolf {
		return nil
	}
	crawl, err := Find(c.Tx, c.Crawl.ID)
	if err != nil {
		return err
	}
	c.Crawl = crawl
	if isStartedRace {
		return c.settleRace()
	}
	return c.settleGolf()
}

func (c Change) settleRace() error {
	winner := rules.FindRaceWinner(rules.RankTeams(c.Crawl))
	if winner == nil {
		return nil
	}
	if err := points.SetWinners(c.Tx, c.Crawl.ID, model.ReasonRaceWin, rules.ListUserIDs(winner.Finishers), *winner.FinishedAt); err != nil {
		return err
	}
	if err := c.storeResults(winner.Finishers, nil); err != nil {
		return err
	}
	if c.Crawl.WinnerTeamID != nil && *c.Crawl.WinnerTeamID == winner.Team.ID {
		return nil
	}
	if err := c.Tx.Exec("UPDATE crawls SET winner_team_id = ? WHERE id = ?", winner.Team.ID, c.Crawl.ID).Error; err != nil {
		return fmt.Errorf("store the winner of crawl %s: %w", c.Crawl.ID, err)
	}
	text := fmt.Sprintf("%s won %s!", winner.Team.Name, c.Crawl.Title)
	if c.Crawl.WinnerTeamID != nil {
		text = fmt.Sprintf("A check-in that arrived late shows that %s won %s.", winner.Team.Name, c.Crawl.Title)
	}
	return c.NotifyMembers(openapi.NotificationKindResult, nil, text)
}

func (c Change) settleGolf() error {
	standings := rules.RankGolfers(c.Crawl)
	winners := rules.ListGolfWinners(standings)
	if err := points.SetWinners(c.Tx, c.Crawl.ID, model.ReasonGolfWin, rules.ListUserIDs(winners), *c.Crawl.FinishedAt); err != nil {
		return err
	}
	golfScores := map[uuid.UUID]*int{}
	for _, standing := range standings {
		golfScores[standing.Participant.ID] = &standing.Score
	}
	return c.storeResults(winners, golfScores)
}

// storeResults updates the participants whose stored result differs. golfScores is keyed by participant id.
func (c Change) storeResults(winners []*model.Participant, golfScores map[uuid.UUID]*int) error {
	var changed []*model.Participant
	for index := range c.Crawl.Participants {
		participant := &c.Crawl.Participants[index]
		isWinner, golfScore := slices.Contains(winners, participant), golfScores[participant.ID]
		if participant.IsWinner != isWinner || !reflect.DeepEqual(participant.GolfScore, golfScore) {
			participant.IsWinner, participant.GolfScore = isWinner, golfScore
			changed = append(changed, participant)
		}
	}
	if len(changed) == 0 {
		return nil
	}
	return c.Upsert(changed)
}
