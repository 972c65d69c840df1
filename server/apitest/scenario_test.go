package apitest

import (
	"bytes"
	"crypto/rand"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hopline/internal/appleauth/appletest"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

type fields = map[string]any

// environment is a server with Helsinki's bars, which many scenarios share.
type environment struct {
	*servertest.Server
	apple *appletest.Server
	bars  []openapi.Bar
}

func newEnvironment(t *testing.T) environment {
	apple := appletest.Start(t)
	server := servertest.New(t, servertest.WithApple(t, apple))
	servertest.LoadHelsinki(t, server.DB)
	nearby := server.SignIn("loader").Get("/bars?lat=60.1699&lon=24.9384&radius=1000")
	return environment{server, apple, servertest.Decode[openapi.NearbyBarList](nearby).Items[:20]}
}

// withTest returns the environment with its failures reported to t.
func (e environment) withTest(t *testing.T) environment {
	server := *e.Server
	server.T = t
	e.Server = &server
	return e
}

// stage is the state in which a scenario leaves its crawl.
type stage int

const (
	noCrawl stage = iota
	draftCrawl
	upcomingRace
	liveRace
	liveGolf
	finishedGolf
)

// scenario is a set of new users around one crawl. The organiser has blocked one user and is the friend of another,
// and neither of those takes part. In a race, member and rival are on different teams.
type scenario struct {
	environment
	stranger, blocked, friend, member, rival, organiser servertest.User

	crawl openapi.Crawl
	// pathValues holds the value of each path parameter of openapi.yaml.
	pathValues map[string]string
}

func (e environment) newScenario(crawlStage stage) *scenario {
	s := &scenario{
		environment: e,
		stranger:    e.signInNewUser(), blocked: e.signInNewUser(), friend: e.signInNewUser(),
		member: e.signInNewUser(), rival: e.signInNewUser(), organiser: e.signInNewUser(),
	}
	s.pathValues = map[string]string{"barId": e.bars[0].ID, "tag": "cheap", "userId": s.rival.ID.String()}
	s.MakeFriends(s.organiser, s.friend)
	s.organiser.Block(s.blocked)
	if crawlStage != noCrawl {
		s.createCrawl(crawlStage)
	}
	return s
}

// newUsername has digits only after its prefix, so that the name filter never matches by chance.
func newUsername() string {
	return "u" + strings.Map(func(character rune) rune { return '0' + character%10 }, rand.Text()[:16])
}

func (e environment) signInNewUser() servertest.User {
	return e.SignIn(newUsername())
}

func (s *scenario) buildCrawlInput(mode string) fields {
	var stops []fields
	for _, bar := range s.bars[:4] {
		stops = append(stops, fields{"barId": bar.ID, "clue": "Look for the sign", "challengeText": "Take a team photo"})
	}
	input := fields{"title": "Friday", "mode": mode, "stops": stops}
	if mode == "race" {
		input["teams"] = []fields{{"name": "Red"}, {"name": "Blue"}}
	}
	return input
}

func (s *scenario) createCrawl(crawlStage stage) {
	mode := "race"
	if crawlStage >= liveGolf {
		mode = "golf"
	}
	s.crawl = servertest.Decode[openapi.Crawl](s.organiser.Post("/crawls", s.buildCrawlInput(mode)))
	s.pathValues["crawlId"], s.pathValues["stopId"] = s.crawl.ID.String(), s.crawl.Stops[3].ID.String()
	if crawlStage == draftCrawl {
		return
	}

	s.advanceCrawl("publish")
	s.pathValues["joinCode"] = *s.crawl.JoinCode
	for index, user := range []servertest.User{s.member, s.rival} {
		input := openapi.JoinInput{JoinCode: *s.crawl.JoinCode}
		if mode == "race" {
			input.TeamID = &s.crawl.Teams[index].ID
			s.pathValues["teamId"] = s.crawl.Teams[0].ID.String()
		}
		user.Post("/crawls/join", input).RequireSuccess()
	}
	if crawlStage >= liveRace {
		s.advanceCrawl("start")
	}
	if crawlStage == finishedGolf {
		s.advanceCrawl("end")
	}
}

func (s *scenario) advanceCrawl(action string) {
	s.crawl = servertest.Decode[openapi.Crawl](s.organiser.Post(s.getCrawlPath()+"/"+action, nil))
}

func (s *scenario) getCrawlPath() string {
	return "/crawls/" + s.crawl.ID.String()
}

func (s *scenario) buildCheckInInput() fields {
	return fields{"barId": s.bars[0].ID, "lat": s.bars[0].Lat, "lon": s.bars[0].Lon, "accuracyM": 10}
}

func (s *scenario) checkInAtFirstStop(users ...servertest.User) {
	for _, user := range users {
		user.Post("/check-ins", s.buildCheckInInput()).RequireSuccess()
	}
}

func (s *scenario) uploadPhoto(user servertest.User) openapi.Photo {
	return servertest.Decode[openapi.Photo](sendForm(s.T, user.Client, http.MethodPost, s.getCrawlPath()+"/photos", buildUploadForm(s.T)))
}

func buildUploadForm(t testing.TB) map[string]string {
	return map[string]string{"file": string(servertest.NewJPEG(t, 32, 24))}
}

func sendForm(t testing.TB, client servertest.Client, method, path string, values map[string]string) servertest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range values {
		require.NoError(t, form.WriteField(name, value))
	}
	require.NoError(t, form.Close())
	return client.WithHeader("Content-Type", form.FormDataContentType()).Send(method, path, body.Bytes())
}
