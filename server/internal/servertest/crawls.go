package servertest

import (
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/textnorm"
)

const stopSpacingM = 400

// StopBarNames are the names of the bars of a fixture crawl, in route order.
var StopBarNames = []string{"Kaisla", "The King's Head", "Ateljée Bar", "Teerenpeli"}

// stopPars are the pars of a fixture crawl, in route order.
var stopPars = []int{3, 2, 4, 3}

// Crawl is a crawl made through the API. The embedded view is the organiser's after the last fixture call.
type Crawl struct {
	openapi.Crawl
	Organiser User
	// Bars are the bars of the stops, 400 m apart.
	Bars []model.Bar
}

// InsertStopBar stores a public bar at point, with an id that no other bar's id contains.
func (s *Server) InsertStopBar(name string, point geo.Point) model.Bar {
	s.T.Helper()
	bar := model.Bar{
		ID: fmt.Sprintf("w-%d", 7_000_000+s.CountRows("bars")), Name: name, SearchName: textnorm.Fold(name),
		Kind: model.BarKindPub, Lat: point.Lat, Lon: point.Lon, TimeZone: "Europe/Helsinki", IsPublic: true, FetchedAt: StartTime,
	}
	require.NoError(s.T, s.DB.Create(&bar).Error)
	return bar
}

// CreateDraft creates a draft of stopCount stops (at most 4) at new bars. Stop N has the clue "Clue
// number N" and the challenge "Challenge number N", and the pars are 3, 2, 4, 3. A race has the teams Owls and Foxes.
func (s *Server) CreateDraft(organiser User, mode openapi.CrawlMode, stopCount int) *Crawl {
	s.T.Helper()
	crawl := &Crawl{Organiser: organiser}
	input := openapi.CrawlInput{Title: "Friday Night", Mode: mode, Stops: []openapi.StopInput{}}
	for position := range stopCount {
		point := geo.Offset(geo.Point{Lat: 60.1699, Lon: 24.9445}, 45, float64(position*stopSpacingM))
		crawl.Bars = append(crawl.Bars, s.InsertStopBar(StopBarNames[position], point))
		input.Stops = append(input.Stops, openapi.StopInput{
			BarID: crawl.Bars[position].ID, Par: &stopPars[position],
			Clue: new(fmt.Sprintf("Clue number %d", position+1)), ChallengeText: new(fmt.Sprintf("Challenge number %d", position+1)),
		})
	}
	if mode == openapi.CrawlModeRace {
		input.Teams = &[]openapi.TeamInput{{Name: "Owls"}, {Name: "Foxes"}}
	}
	crawl.Crawl = Decode[openapi.Crawl](organiser.Post("/crawls", input))
	return crawl
}

// PublishCrawl creates an upcoming crawl of three stops that members have joined.
func (s *Server) PublishCrawl(mode openapi.CrawlMode, organiser User, members ...User) *Crawl {
	s.T.Helper()
	crawl := s.CreateDraft(organiser, mode, 3)
	crawl.Transition("publish")
	for _, member := range members {
		crawl.Join(member, nil).RequireSuccess()
	}
	return crawl
}

// StartCrawl creates a live plain or golf crawl of three stops.
func (s *Server) StartCrawl(mode openapi.CrawlMode, organiser User, members ...User) *Crawl {
	s.T.Helper()
	crawl := s.PublishCrawl(mode, organiser, members...)
	crawl.Transition("start")
	return crawl
}

// StartRace creates a live race of three stops between Teams[0], the owls, and Teams[1], the foxes.
func (s *Server) StartRace(organiser User, owls, foxes []User) *Crawl {
	s.T.Helper()
	crawl := s.PublishCrawl(openapi.CrawlModeRace, organiser)
	for index, racers := range [][]User{owls, foxes} {
		for _, racer := range racers {
			crawl.Join(racer, &crawl.Teams[index].ID).RequireSuccess()
		}
	}
	crawl.Transition("start")
	return crawl
}

// GetPath returns the crawl's API path followed by suffix.
func (c *Crawl) GetPath(suffix string) string {
	return "/crawls/" + c.ID.String() + suffix
}

// GetStopPath returns the API path of the stop at position followed by suffix.
func (c *Crawl) GetStopPath(position int, suffix string) string {
	return c.GetPath("/stops/" + c.Stops[position].ID.String() + suffix)
}

// Transition has the organiser publish, start, end or cancel the crawl.
func (c *Crawl) Transition(action string) {
	c.Organiser.server.T.Helper()
	c.Crawl = Decode[openapi.Crawl](c.Organiser.Post(c.GetPath("/"+action), nil))
}

// Join sends the join code as user.
func (c *Crawl) Join(user User, teamID *uuid.UUID) Response {
	return user.Post("/crawls/join", openapi.JoinInput{JoinCode: *c.JoinCode, TeamID: teamID})
}

// VisitStops checks user in at each of positions, a minute apart.
func (c *Crawl) VisitStops(user User, positions ...int) {
	user.server.T.Helper()
	for _, position := range positions {
		user.server.Clock.Advance(time.Minute)
		user.CheckIn(c.Bars[position]).RequireSuccess()
	}
}

// CheckInHere sends "We're here" from point: a check-in with the crawl's id and no bar.
func (c *Crawl) CheckInHere(user User, point geo.Point) Response {
	return user.Post("/check-ins", openapi.CheckInInput{CrawlID: &c.ID, Lat: point.Lat, Lon: point.Lon, AccuracyM: 10})
}

// SaveScore sends user's sips for the hole at position.
func (c *Crawl) SaveScore(user User, position, sips int) Response {
	return user.Put(c.GetStopPath(position, "/golf-score"), openapi.GolfScoreInput{Sips: &sips})
}

// Sabotage sends user's sabotage of the team at teamIndex.
func (c *Crawl) Sabotage(user User, teamIndex int) Response {
	return user.Post(c.GetPath("/sabotages"), openapi.SabotageInput{ToTeamID: c.Teams[teamIndex].ID})
}

// GetView returns the crawl as user sees it.
func (c *Crawl) GetView(user User) openapi.Crawl {
	user.server.T.Helper()
	return Decode[openapi.Crawl](user.Get(c.GetPath("")))
}

// GetLiveState returns the full live state as user sees it.
func (c *Crawl) GetLiveState(user User) openapi.LiveState {
	user.server.T.Helper()
	return *Decode[openapi.LivePoll](user.Get(c.GetPath("/live"))).State
}

// GetResults returns the results as user sees them.
func (c *Crawl) GetResults(user User) openapi.Results {
	user.server.T.Helper()
	return Decode[openapi.Results](user.Get(c.GetPath("/results")))
}

// NewCheckInInput returns an accurate check-in from the door of bar.
func NewCheckInInput(bar model.Bar) openapi.CheckInInput {
	return openapi.CheckInInput{BarID: &bar.ID, Lat: bar.Lat, Lon: bar.Lon, AccuracyM: 10}
}

// CheckIn sends a check-in from the door of bar, as Bar Detail does.
func (u User) CheckIn(bar model.Bar) Response {
	return u.Post("/check-ins", NewCheckInInput(bar))
}

// ReplayCheckIn is CheckIn for a tap at occurredAt that waited in the offline queue.
func (u User) ReplayCheckIn(bar model.Bar, occurredAt time.Time) Response {
	input := NewCheckInInput(bar)
	input.OccurredAt = &occurredAt
	return u.Post("/check-ins", input)
}

// GetPointsTotal returns the user's pointsTotal.
func (u User) GetPointsTotal() int {
	u.server.T.Helper()
	return Decode[openapi.Me](u.Get("/me")).PointsTotal
}

// ListNotificationTexts returns the texts of the user's notifications of kind, newest first.
func (u User) ListNotificationTexts(kind openapi.NotificationKind) []string {
	u.server.T.Helper()
	var texts []string
	for _, item := range Decode[openapi.NotificationList](u.Get("/notifications")).Items {
		if item.Kind == kind {
			texts = append(texts, item.Text)
		}
	}
	return texts
}

// SendInParallel starts every request at the same moment and returns the responses in the order of requests.
func SendInParallel(requests ...func() Response) []Response {
	responses := make([]Response, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() {
			<-start
			responses[index] = request()
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountSuccesses returns how many of responses have a 2xx status.
func CountSuccesses(responses []Response) int {
	count := 0
	for _, response := range responses {
		if response.IsSuccess() {
			count++
		}
	}
	return count
}
