package rules_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/model"
	"hopline/internal/rules"
)

func addGolfer(crawl *model.Crawl, sipsByHole ...int) *model.Participant {
	participant := addParticipant(crawl, nil)
	for position, sips := range sipsByHole {
		crawl.GolfScores = append(crawl.GolfScores, model.GolfScore{
			StopID: crawl.Stops[position].ID, ParticipantID: participant.ID, Sips: &sips,
		})
	}
	return participant
}

func TestRunningScoreCountsOnlyEnteredHoles(t *testing.T) {
	crawl := newLiveCrawl(model.ModeGolf, 3, 2, 4)
	addGolfer(crawl, 4)

	assert.Equal(t, 1, rules.RankGolfers(crawl)[0].Score)
}

func TestMissingHolesCountAsSkippedAfterTheFinish(t *testing.T) {
	crawl := newLiveCrawl(model.ModeGolf, 3, 2, 4)
	addGolfer(crawl, 3)
	finishCrawl(crawl, 60)

	standing := rules.RankGolfers(crawl)[0]

	assert.Equal(t, 6, standing.Score)
	assert.Equal(t, rules.HoleScore{StopID: crawl.Stops[2].ID, Sips: 7, IsSkipped: true}, standing.Holes[2])
}

func TestEqualGolfScoresShareTheRankAndTheWin(t *testing.T) {
	crawl := newLiveCrawl(model.ModeGolf, 3, 3)
	addGolfer(crawl, 4, 4)
	first, second := addGolfer(crawl, 2, 3), addGolfer(crawl, 3, 2)

	standings := rules.RankGolfers(crawl)

	require.Len(t, standings, 3)
	assert.Equal(t, []int{1, 1, 3}, []int{standings[0].Rank, standings[1].Rank, standings[2].Rank})
	assert.Equal(t, []*model.Participant{first, second}, rules.ListGolfWinners(standings))
}

func TestGolfWinNeedsTwoPlayersWithScores(t *testing.T) {
	crawl := newLiveCrawl(model.ModeGolf, 3, 3)
	addGolfer(crawl, 1, 1)
	addGolfer(crawl)

	assert.Empty(t, rules.ListGolfWinners(rules.RankGolfers(crawl)))
}

func TestRemovedParticipantIsNotAGolfer(t *testing.T) {
	crawl := newLiveCrawl(model.ModeGolf, 3, 3)
	addGolfer(crawl, 1, 1).Status = model.StatusRemoved

	assert.Empty(t, rules.RankGolfers(crawl))
}
