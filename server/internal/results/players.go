package results

import (
	"cmp"

	"github.com/google/uuid"

	"hopline/internal/crawlview"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/points"
	"hopline/internal/ranking"
	"hopline/internal/rules"
)

// buildPlayers returns the ranked players: the golfers in golf, the racers in a race, and every member otherwise.
func (s *Service) buildPlayers(crawl *model.Crawl, standings []rules.TeamStanding, subtotals []points.Subtotal) []openapi.PlayerResult {
	buildPlayer := s.newPlayerBuilder(crawl, subtotals)
	players := []openapi.PlayerResult{}
	switch crawl.Mode {
	case model.ModeGolf:
		for _, standing := range rules.RankGolfers(crawl) {
			player := buildPlayer(standing.Participant, standing.Rank)
			player.GolfScore = &standing.Score
			players = append(players, player)
		}
	case model.ModeRace:
		for _, standing := range standings {
			racers := standing.Finishers
			if standing.FinishedAt == nil {
				racers = rules.ListRacers(crawl, standing.Team.ID)
			}
			for _, racer := range racers {
				players = append(players, buildPlayer(racer, standing.Rank))
			}
		}
	case model.ModePlain:
		for _, member := range rules.ListMembers(crawl) {
			players = append(players, buildPlayer(member, 0))
		}
		rankByActivity(players)
	}
	return players
}

func (s *Service) newPlayerBuilder(crawl *model.Crawl, subtotals []points.Subtotal) func(*model.Participant, int) openapi.PlayerResult {
	visitCounts, challengeCounts := map[uuid.UUID]int{}, map[uuid.UUID]int{}
	for _, visit := range crawl.Visits {
		visitCounts[visit.ParticipantID]++
	}
	for _, completion := range crawl.ChallengeCompletions {
		challengeCounts[completion.ParticipantID]++
	}
	return func(participant *model.Participant, rank int) openapi.PlayerResult {
		publicID := crawlview.GetPublicID(participant)
		return openapi.PlayerResult{
			UserID:         publicID,
			User:           s.Views.BuildUser(participant),
			Rank:           rank,
			IsWinner:       participant.IsWinner,
			Points:         points.SumForUser(subtotals, publicID),
			CheckInCount:   visitCounts[participant.ID],
			ChallengeCount: challengeCounts[participant.ID],
			TeamID:         participant.TeamID,
		}
	}
}

// rankByActivity ranks by the value of stops and challenges. Unlike the ledger, that survives an account deletion.
func rankByActivity(players []openapi.PlayerResult) {
	getValue := func(player openapi.PlayerResult) int {
		return player.CheckInCount*points.GetValue(model.ReasonCheckIn) + player.ChallengeCount*points.GetValue(model.ReasonChallenge)
	}
	ranking.AssignRanks(players,
		func(a, b openapi.PlayerResult) int { return cmp.Compare(getValue(b), getValue(a)) },
		func(player *openapi.PlayerResult, rank int) { player.Rank = rank })
}
