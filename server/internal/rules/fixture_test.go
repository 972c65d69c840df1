package rules_test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"hopline/internal/model"
)

var startedAt = time.Date(2027, 1, 8, 19, 0, 0, 0, time.UTC)

func addMinutes(minutes int) time.Time {
	return startedAt.Add(time.Duration(minutes) * time.Minute)
}

// newLiveCrawl returns a crawl with one stop for each of pars, started at startedAt.
func newLiveCrawl(mode model.CrawlMode, pars ...int) *model.Crawl {
	crawl := &model.Crawl{Mode: mode, State: model.StateLive, StartAt: startedAt, StartedAt: new(startedAt)}
	// The capacity keeps the pointers that addParticipant returns valid.
	crawl.Participants = make([]model.Participant, 0, 10)
	for position, par := range pars {
		clue := fmt.Sprintf("Clue %d", position+1)
		crawl.Stops = append(crawl.Stops, model.Stop{ID: uuid.New(), Position: position, Par: par, Clue: clue})
	}
	return crawl
}

// newLiveRace returns a race of three stops and two teams without members.
func newLiveRace() (crawl *model.Crawl, owls, foxes *model.Team) {
	crawl = newLiveCrawl(model.ModeRace, 3, 3, 3)
	crawl.Teams = []model.Team{{ID: uuid.New(), Name: "Owls"}, {ID: uuid.New(), Name: "Foxes"}}
	return crawl, &crawl.Teams[0], &crawl.Teams[1]
}

func addParticipant(crawl *model.Crawl, team *model.Team) *model.Participant {
	participant := model.Participant{ID: uuid.New(), UserID: new(uuid.New()), Status: model.StatusJoined, JoinedAt: new(startedAt)}
	if team != nil {
		participant.TeamID = &team.ID
	}
	crawl.Participants = append(crawl.Participants, participant)
	return &crawl.Participants[len(crawl.Participants)-1]
}

func addVisit(crawl *model.Crawl, participant *model.Participant, position, minutes int) {
	crawl.Visits = append(crawl.Visits, model.StopVisit{
		StopID:        crawl.Stops[position].ID,
		ParticipantID: participant.ID,
		OccurredAt:    addMinutes(minutes),
		Sequence:      int64(len(crawl.Visits)),
	})
}

// addVisits adds a visit to the first len(minutes) stops.
func addVisits(crawl *model.Crawl, participant *model.Participant, minutes ...int) {
	for position, minute := range minutes {
		addVisit(crawl, participant, position, minute)
	}
}

func finishCrawl(crawl *model.Crawl, minutes int) {
	crawl.State, crawl.FinishedAt = model.StateFinished, new(addMinutes(minutes))
}

func listPositions(stops []*model.Stop) []int {
	positions := []int{}
	for _, stop := range stops {
		positions = append(positions, stop.Position)
	}
	return positions
}
