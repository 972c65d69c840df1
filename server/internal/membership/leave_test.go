package membership_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestOrganiserRolePassesToTheEarliestJoinedMember(t *testing.T) {
	exits := map[string]func(*servertest.Crawl) servertest.Response{
		"leaving": func(crawl *servertest.Crawl) servertest.Response {
			return crawl.Organiser.Post(crawl.GetPath("/leave"), nil)
		},
		"deleting the account": func(crawl *servertest.Crawl) servertest.Response { return crawl.Organiser.Delete("/me") },
	}
	for name, exit := range exits {
		t.Run(name, func(t *testing.T) {
			server, crawl, alex, mia := publishCrawl(t)
			jon := server.SignIn("jon")
			server.MakeFriends(alex, jon)
			inviteUsers(crawl, jon).RequireSuccess()
			crawl.Join(mia, nil).RequireSuccess()
			server.Clock.Advance(time.Minute)
			crawl.Join(jon, nil).RequireSuccess()

			exit(crawl).RequireSuccess()

			view := crawl.GetView(mia)
			assert.Equal(t, openapi.ParticipantRoleOrganiser, view.MyRole)
			assert.Len(t, view.Participants, 2)
		})
	}
}

func TestLastMemberCannotLeave(t *testing.T) {
	_, crawl, alex, _ := publishCrawl(t)

	alex.Post(crawl.GetPath("/leave"), nil).RequireError(http.StatusConflict, "last_member")
}

func TestAccountDeletionRemovesCrawlsWithoutAnotherMember(t *testing.T) {
	server, _, alex, _ := publishCrawl(t)
	server.CreateDraft(alex, openapi.CrawlModeRace, 2)
	finished := server.StartCrawl(openapi.CrawlModePlain, alex)
	finished.VisitStops(alex, 0)
	finished.Transition("end")

	alex.Delete("/me").RequireSuccess()

	assert.Zero(t, server.CountRows("crawls"))
}

func TestDeletedRaceWinnerKeepsTheWin(t *testing.T) {
	server := servertest.New(t)
	mia, jon := server.SignIn("mia"), server.SignIn("jon")
	crawl := server.StartRace(server.SignIn("alex"), []servertest.User{mia}, []servertest.User{jon})
	crawl.VisitStops(mia, 0, 1, 2)
	crawl.VisitStops(jon, 0, 1, 2)

	mia.Delete("/me").RequireSuccess()
	crawl.Transition("end")

	players := crawl.GetResults(jon).Players
	require.Len(t, players, 2)
	assert.Equal(t, "Deleted user", players[0].User.DisplayName)
	assert.True(t, players[0].IsWinner)
	assert.Equal(t, 30, jon.GetPointsTotal())
}

func TestFinishedCrawlCannotBeLeft(t *testing.T) {
	_, crawl, _, mia := publishCrawl(t)
	crawl.Join(mia, nil).RequireSuccess()
	crawl.Transition("start")
	crawl.Transition("end")

	mia.Post(crawl.GetPath("/leave"), nil).RequireError(http.StatusConflict, "wrong_state")
}

func TestRoleIsHandedOnlyToAMember(t *testing.T) {
	_, crawl, alex, mia := publishCrawl(t)
	path, input := crawl.GetPath("/organiser"), openapi.UserReference{UserID: mia.ID}
	alex.Put(path, input).RequireError(http.StatusNotFound, "participant_not_found")
	crawl.Join(mia, nil).RequireSuccess()

	view := servertest.Decode[openapi.Crawl](alex.Put(path, input))

	assert.Equal(t, mia.ID, view.OrganiserID)
	alex.Post(crawl.GetPath("/start"), nil).RequireError(http.StatusForbidden, "not_organiser")
}

func TestRacerWhoInheritsTheRoleSeesAndChangesNoHiddenStop(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	crawl := server.PublishCrawl(openapi.CrawlModeRace, server.SignIn("alex"), mia)
	crawl.Organiser.Post(crawl.GetPath("/leave"), nil).RequireSuccess()
	update := openapi.CrawlUpdate{Version: crawl.Version, Title: "Renamed", Mode: openapi.CrawlModePlain}

	mia.Put(crawl.GetPath(""), update).RequireError(http.StatusForbidden, "route_hidden")
	update.Mode = openapi.CrawlModeRace
	view := servertest.Decode[openapi.Crawl](mia.Put(crawl.GetPath(""), update))

	assert.Equal(t, "Renamed", view.Title)
	assert.True(t, view.Stops[1].IsHidden)
}
