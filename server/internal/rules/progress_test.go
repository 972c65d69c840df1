package rules_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/model"
	"hopline/internal/rules"
)

func TestGroupProgressUsesTheEarliestVisitOfEachStop(t *testing.T) {
	crawl := newLiveCrawl(model.ModePlain, 3, 3, 3)
	addVisits(crawl, addParticipant(crawl, nil), 5, 50)
	addVisits(crawl, addParticipant(crawl, nil), 2)

	assert.Equal(t, rules.Progress{addMinutes(2), addMinutes(50)}, rules.GetGroupProgress(crawl))
}

func TestLateMemberGetsTheButtonForTheGroupStopAndTheCurrentOne(t *testing.T) {
	crawl := newLiveCrawl(model.ModePlain, 3, 3, 3, 3)
	addVisits(crawl, addParticipant(crawl, nil), 5, 50)
	lateMember := addParticipant(crawl, nil)

	assert.Equal(t, []int{1, 2}, listPositions(rules.ListCheckInStops(crawl, lateMember)))
	assert.Equal(t, []int{0, 1, 2}, listPositions(rules.ListOpenStops(crawl, lateMember)))
}

func TestFindStopAtFollowsTheGroup(t *testing.T) {
	crawl := newLiveCrawl(model.ModePlain, 3, 3, 3)
	member := addParticipant(crawl, nil)
	addVisits(crawl, member, 5, 50)

	assert.Nil(t, rules.FindStopAt(crawl, member, addMinutes(4)))
	assert.Equal(t, &crawl.Stops[0], rules.FindStopAt(crawl, member, addMinutes(49)))
	assert.Equal(t, &crawl.Stops[1], rules.FindStopAt(crawl, member, addMinutes(50)))
}

func TestFinishedCrawlAcceptsEarlierTapsForOneHour(t *testing.T) {
	crawl := newLiveCrawl(model.ModePlain, 3, 3)
	finishCrawl(crawl, 100)

	assert.True(t, rules.IsInPlay(crawl, addMinutes(99), addMinutes(160)))
	assert.False(t, rules.IsInPlay(crawl, addMinutes(99), addMinutes(161)))
	assert.False(t, rules.IsInPlay(crawl, addMinutes(101), addMinutes(102)))
}
