package rules_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/model"
	"hopline/internal/rules"
)

func TestFinalStopNeedsEveryMember(t *testing.T) {
	crawl, owls, _ := newLiveRace()
	arrived, missing := addParticipant(crawl, owls), addParticipant(crawl, owls)
	addVisits(crawl, arrived, 1, 10, 20)

	standing := rules.GetTeamStanding(crawl, owls)

	assert.Equal(t, 2, standing.CompletedCount)
	assert.Nil(t, standing.FinishedAt)
	assert.Equal(t, []*model.Participant{missing}, standing.Missing)
}

func TestTeamFinishesWithItsLastMember(t *testing.T) {
	crawl, owls, _ := newLiveRace()
	addVisits(crawl, addParticipant(crawl, owls), 1, 10, 20)
	addVisit(crawl, addParticipant(crawl, owls), 2, 25)

	standing := rules.GetTeamStanding(crawl, owls)

	assert.Equal(t, 3, standing.CompletedCount)
	assert.Equal(t, new(addMinutes(25)), standing.FinishedAt)
	assert.Len(t, standing.Finishers, 2)
}

func TestWithdrawalDoesNotTakeTheWinFromAnEarlierFinish(t *testing.T) {
	crawl, owls, foxes := newLiveRace()
	addVisits(crawl, addParticipant(crawl, owls), 1, 10, 20)
	addVisits(crawl, addParticipant(crawl, foxes), 1, 10, 25)
	withdrawn := addParticipant(crawl, owls)
	withdrawn.Status, withdrawn.LeftAt = model.StatusWithdrawn, new(addMinutes(30))

	standings := rules.RankTeams(crawl)

	assert.Equal(t, foxes, standings[0].Team)
	assert.Equal(t, new(addMinutes(30)), standings[1].FinishedAt)
}

func TestMemberWhoLeavesAfterTheFinishKeepsTheWin(t *testing.T) {
	crawl, owls, _ := newLiveRace()
	racer := addParticipant(crawl, owls)
	addVisits(crawl, racer, 1, 10, 20)
	racer.Status, racer.LeftAt = model.StatusLeft, new(addMinutes(21))

	assert.Equal(t, []*model.Participant{racer}, rules.GetTeamStanding(crawl, owls).Finishers)
}

func TestMemberWhoLeavesBeforeTheFinishDoesNotShareTheWin(t *testing.T) {
	crawl, owls, _ := newLiveRace()
	leaver, finisher := addParticipant(crawl, owls), addParticipant(crawl, owls)
	addVisits(crawl, leaver, 1, 10, 20)
	leaver.Status, leaver.LeftAt = model.StatusLeft, new(addMinutes(21))
	addVisit(crawl, finisher, 2, 25)

	assert.Equal(t, []*model.Participant{finisher}, rules.GetTeamStanding(crawl, owls).Finishers)
}

func TestEqualFinishTimesGoToTheEarliestFinalCheckIn(t *testing.T) {
	crawl, owls, foxes := newLiveRace()
	addVisits(crawl, addParticipant(crawl, owls), 1, 10, 25)
	addVisits(crawl, addParticipant(crawl, foxes), 1, 10, 20)
	addVisit(crawl, addParticipant(crawl, foxes), 2, 25)

	winner := rules.FindRaceWinner(rules.RankTeams(crawl))

	require.NotNil(t, winner)
	assert.Equal(t, foxes, winner.Team)
}

func TestTeamsWithoutAFinishRankByProgress(t *testing.T) {
	crawl, owls, foxes := newLiveRace()
	addVisits(crawl, addParticipant(crawl, owls), 1)
	addVisits(crawl, addParticipant(crawl, foxes), 2, 10)

	standings := rules.RankTeams(crawl)

	assert.Nil(t, rules.FindRaceWinner(standings))
	assert.Equal(t, foxes, standings[0].Team)
	assert.Equal(t, 2, standings[1].Rank)
}

func TestFreezeCoversExactlyFiveMinutes(t *testing.T) {
	crawl, owls, foxes := newLiveRace()
	crawl.Sabotages = []model.Sabotage{{FromTeamID: owls.ID, ToTeamID: foxes.ID, CreatedAt: addMinutes(10)}}

	for minutes, isFrozen := range map[int]bool{9: false, 10: true, 14: true, 15: false} {
		assert.Equal(t, isFrozen, rules.FindFreeze(crawl, foxes.ID, addMinutes(minutes)) != nil, "minute %d", minutes)
	}
	assert.Nil(t, rules.FindFreeze(crawl, owls.ID, addMinutes(12)))
}
