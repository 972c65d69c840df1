package rules

import (
	"cmp"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/model"
	"hopline/internal/ranking"
)

// Constants of pub golf.
const (
	DefaultPar = 3
	// SkipPenalty is added to par for a skipped hole.
	SkipPenalty = 3

	minPlayerCountForWin = 2
)

// HoleScore is a cell of the scorecard. Sips is par plus SkipPenalty when IsSkipped.
type HoleScore struct {
	StopID           uuid.UUID
	Sips             int
	IsSkipped        bool
	IsOrganiserEntry bool
}

// GolfStanding is a player's row of the scorecard. Score is total sips minus total par over Holes.
type GolfStanding struct {
	Participant *model.Participant
	Holes       []HoleScore
	Score       int
	Rank        int
}

// RankGolfers returns the players, lowest score first, with equal scores sharing a rank. A player
// is a member with at least one entry. Once the crawl has finished, a hole without an entry counts
// as skipped.
func RankGolfers(crawl *model.Crawl) []GolfStanding {
	entries := map[uuid.UUID]map[uuid.UUID]model.GolfScore{}
	for _, entry := range crawl.GolfScores {
		if entries[entry.ParticipantID] == nil {
			entries[entry.ParticipantID] = map[uuid.UUID]model.GolfScore{}
		}
		entries[entry.ParticipantID][entry.StopID] = entry
	}
	var standings []GolfStanding
	for index := range crawl.Participants {
		participant := &crawl.Participants[index]
		if entries[participant.ID] != nil && IsMember(participant) {
			standings = append(standings, scoreGolfer(crawl, participant, entries[participant.ID]))
		}
	}
	ranking.AssignRanks(standings,
		func(a, b GolfStanding) int { return cmp.Compare(a.Score, b.Score) },
		func(standing *GolfStanding, rank int) { standing.Rank = rank })
	return standings
}

func scoreGolfer(crawl *model.Crawl, participant *model.Participant, entryByStopID map[uuid.UUID]model.GolfScore) GolfStanding {
	standing := GolfStanding{Participant: participant}
	for _, stop := range crawl.Stops {
		entry, hasEntry := entryByStopID[stop.ID]
		if !hasEntry && crawl.State != model.StateFinished {
			continue
		}
		hole := HoleScore{StopID: stop.ID, Sips: stop.Par + SkipPenalty, IsSkipped: true, IsOrganiserEntry: entry.IsOrganiserEntry}
		if entry.Sips != nil {
			hole.Sips, hole.IsSkipped = *entry.Sips, false
		}
		standing.Holes = append(standing.Holes, hole)
		standing.Score += hole.Sips - stop.Par
	}
	return standing
}

// ListGolfWinners returns the players ranked first, or nobody when fewer than two people played.
func ListGolfWinners(standings []GolfStanding) []*model.Participant {
	if len(standings) < minPlayerCountForWin {
		return nil
	}
	var winners []*model.Participant
	for _, standing := range standings {
		if standing.Rank == 1 {
			winners = append(winners, standing.Participant)
		}
	}
	return winners
}

// FindGolfScore returns the participant's entry for stopID, or nil.
func FindGolfScore(crawl *model.Crawl, participantID, stopID uuid.UUID) *model.GolfScore {
	for index := range crawl.GolfScores {
		if entry := &crawl.GolfScores[index]; entry.ParticipantID == participantID && entry.StopID == stopID {
			return entry
		}
	}
	return nil
}

// CheckScoreOverwrite reports why author cannot replace stored with a later entry.
func CheckScoreOverwrite(crawl *model.Crawl, stored *model.GolfScore, author *model.Participant) error {
	if crawl.State == model.StateFinished {
		return apperror.Conflict("score_locked", "The round has finished, so the score already on the card stands.")
	}
	if stored.IsOrganiserEntry && !IsOrganiser(crawl, author) {
		return apperror.Conflict("score_corrected", "The organiser entered this score. Ask them to change it.")
	}
	return nil
}
