package calendar_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	ical "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/require"

	"hopline/internal/calendar"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func downloadEvent(t *testing.T, crawl *servertest.Crawl, user servertest.User) *ical.VEvent {
	response := user.Get(crawl.GetPath("/calendar"))
	response.RequireSuccess()
	file, err := ical.ParseCalendar(bytes.NewReader(response.Body))
	require.NoError(t, err)
	require.Len(t, file.Events(), 1)
	return file.Events()[0]
}

func TestEventLastsForTheStopsAndTheWalk(t *testing.T) {
	server := servertest.New(t)
	crawl := server.PublishCrawl(openapi.CrawlModePlain, server.SignIn("alex"))

	event := downloadEvent(t, crawl, crawl.Organiser)

	startAt, err := event.GetStartAt()
	require.NoError(t, err)
	endAt, err := event.GetEndAt()
	require.NoError(t, err)
	require.Equal(t, servertest.StartTime, startAt)
	require.WithinDuration(t, startAt.Add(3*45*time.Minute+time.Duration(*crawl.RouteDurationS)*time.Second), endAt, time.Minute)
}

func TestRacerGetsOnlyTheMeetingPoint(t *testing.T) {
	server := servertest.New(t)
	racer := server.SignIn("mia")
	crawl := server.PublishCrawl(openapi.CrawlModeRace, server.SignIn("alex"), racer)

	event := downloadEvent(t, crawl, racer)

	require.Equal(t, "Kaisla", event.GetProperty(ical.ComponentPropertyLocation).Value)
	require.Equal(t, "1. Kaisla\n2. Mystery stop\n3. Mystery stop", event.GetProperty(ical.ComponentPropertyDescription).Value)
}

func TestDraftIsRefused(t *testing.T) {
	server := servertest.New(t)
	crawl := server.CreateDraft(server.SignIn("alex"), openapi.CrawlModePlain, 2)

	crawl.Organiser.Get(crawl.GetPath("/calendar")).RequireError(http.StatusConflict, "not_upcoming")
}

func TestTitleStaysText(t *testing.T) {
	file, err := calendar.Export(openapi.Crawl{
		State: openapi.CrawlStateUpcoming, Title: "Fish, chips;\r\nEND:VEVENT", Stops: []openapi.Stop{{Order: 1}},
	})

	require.NoError(t, err)
	require.Contains(t, file, "\r\nSUMMARY:Fish\\, chips\\; END:VEVENT\r\n")
}
