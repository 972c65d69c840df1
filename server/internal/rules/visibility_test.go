package rules_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/model"
	"hopline/internal/rules"
)

func listHiddenPositions(crawl *model.Crawl, viewer *model.Participant) []int {
	return listPositions(rules.GetVisibility(crawl, viewer).ListHiddenStops())
}

func TestRacerSeesOnlyTheMeetingPointAtFirst(t *testing.T) {
	crawl, owls, foxes := newLiveRace()
	viewer := addParticipant(crawl, owls)
	addVisits(crawl, addParticipant(crawl, foxes), 1, 10)

	assert.Equal(t, []int{1, 2}, listHiddenPositions(crawl, viewer))
	assert.True(t, rules.GetVisibility(crawl, viewer).IsClueHidden(1))
}

func TestCheckInUnlocksOnlyTheNextClue(t *testing.T) {
	crawl, owls, _ := newLiveRace()
	viewer := addParticipant(crawl, owls)
	addVisits(crawl, addParticipant(crawl, owls), 1)

	visibility := rules.GetVisibility(crawl, viewer)

	assert.True(t, visibility.IsStopHidden(1))
	assert.False(t, visibility.IsClueHidden(1))
	assert.True(t, visibility.IsClueHidden(2))
}

func TestStopWithoutClueIsVisibleOnceCurrent(t *testing.T) {
	crawl, owls, _ := newLiveRace()
	crawl.Stops[1].Clue, crawl.Stops[2].Clue = "", ""
	viewer := addParticipant(crawl, owls)
	addVisits(crawl, viewer, 1)

	assert.Equal(t, []int{2}, listHiddenPositions(crawl, viewer))
}

func TestUnlockAppliesToOneTeam(t *testing.T) {
	crawl, owls, foxes := newLiveRace()
	crawl.Unlocks = []model.StopUnlock{{TeamID: owls.ID, StopID: crawl.Stops[1].ID}}

	assert.Equal(t, []int{2}, listHiddenPositions(crawl, addParticipant(crawl, owls)))
	assert.Equal(t, []int{1, 2}, listHiddenPositions(crawl, addParticipant(crawl, foxes)))
}

func TestRouteAuthorSeesEveryStop(t *testing.T) {
	crawl, _, _ := newLiveRace()
	author := addParticipant(crawl, nil)
	author.IsRouteAuthor = true

	assert.Empty(t, listHiddenPositions(crawl, author))
}

func TestFinishedRaceHidesNothing(t *testing.T) {
	crawl, owls, _ := newLiveRace()
	finishCrawl(crawl, 60)

	assert.Empty(t, listHiddenPositions(crawl, addParticipant(crawl, owls)))
}

func TestEveryoneOutsideTheTeamIsARival(t *testing.T) {
	crawl, owls, foxes := newLiveRace()
	visibility := rules.GetVisibility(crawl, addParticipant(crawl, owls))

	assert.False(t, visibility.IsRival(addParticipant(crawl, owls)))
	assert.True(t, visibility.IsRival(addParticipant(crawl, foxes)))
	assert.True(t, visibility.IsRival(addParticipant(crawl, nil)))
}
