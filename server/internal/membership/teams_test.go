package membership_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// startRace returns a live race in which mia and jon are on Teams[0] and sam is on Teams[1].
func startRace(t *testing.T) (server *servertest.Server, crawl *servertest.Crawl, mia, jon servertest.User) {
	server = servertest.New(t)
	mia, jon = server.SignIn("mia"), server.SignIn("jon")
	return server, server.StartRace(server.SignIn("alex"), []servertest.User{mia, jon}, []servertest.User{server.SignIn("sam")}), mia, jon
}

func assignTeam(crawl *servertest.Crawl, user servertest.User, teamIndex int) servertest.Response {
	assignments := []openapi.TeamAssignment{{UserID: user.ID, TeamID: &crawl.Teams[teamIndex].ID}}
	return crawl.Organiser.Put(crawl.GetPath("/team-assignments"), openapi.TeamAssignmentInput{Assignments: assignments})
}

func TestBalanceSpreadsEveryoneButTheRouteAuthor(t *testing.T) {
	server := servertest.New(t)
	members := []servertest.User{server.SignIn("mia"), server.SignIn("jon"), server.SignIn("sam"), server.SignIn("ria"), server.SignIn("kai")}
	crawl := server.PublishCrawl(openapi.CrawlModeRace, server.SignIn("alex"), members...)

	view := servertest.Decode[openapi.Crawl](crawl.Organiser.Post(crawl.GetPath("/team-assignments/balance"), nil))

	teamSizes := map[uuid.UUID]int{}
	for _, participant := range view.Participants[1:] {
		teamSizes[*participant.TeamID]++
	}
	assert.Equal(t, map[uuid.UUID]int{crawl.Teams[0].ID: 3, crawl.Teams[1].ID: 2}, teamSizes)
	assert.Nil(t, view.MyTeamID)
}

func TestTeamsAreFixedAtStart(t *testing.T) {
	_, crawl, mia, _ := startRace(t)

	assignTeam(crawl, mia, 1).RequireError(http.StatusConflict, "teams_fixed")
}

func TestOrganiserAssignsALateJoinersTeam(t *testing.T) {
	server, crawl, _, _ := startRace(t)
	ria := server.SignIn("ria")

	assert.Nil(t, servertest.Decode[openapi.Crawl](crawl.Join(ria, &crawl.Teams[0].ID)).MyTeamID)
	assignTeam(crawl, ria, 1).RequireSuccess()

	assert.Equal(t, &crawl.Teams[1].ID, crawl.GetView(ria).MyTeamID)
}

func TestSomeoneWhoRejoinsReturnsToTheirOldTeam(t *testing.T) {
	_, crawl, mia, _ := startRace(t)
	mia.Post(crawl.GetPath("/leave"), nil).RequireSuccess()

	view := servertest.Decode[openapi.Crawl](crawl.Join(mia, &crawl.Teams[1].ID))

	assert.Equal(t, &crawl.Teams[0].ID, view.MyTeamID)
	assert.Equal(t, openapi.ParticipantStatusJoined, view.MyStatus)
}

func TestNobodyJoinsATeamOnItsFinalStop(t *testing.T) {
	server, crawl, mia, jon := startRace(t)
	ria := server.SignIn("ria")
	crawl.Join(ria, nil).RequireSuccess()
	jon.Post(crawl.GetPath("/leave"), nil).RequireSuccess()
	crawl.VisitStops(mia, 0, 1)

	assignTeam(crawl, ria, 0).RequireError(http.StatusConflict, "team_on_final_stop")
	assert.Equal(t, openapi.ParticipantStatusWithdrawn, servertest.Decode[openapi.Crawl](crawl.Join(jon, nil)).MyStatus)
}

func TestEveryoneIsToldWhenTheRouteAuthorJoinsATeam(t *testing.T) {
	_, crawl, mia, _ := startRace(t)
	assert.False(t, crawl.GetLiveState(mia).Race.IsOrganiserRacing)

	assignTeam(crawl, crawl.Organiser, 1).RequireSuccess()

	assert.True(t, crawl.GetLiveState(mia).Race.IsOrganiserRacing)
	assert.Equal(t, []string{"Alex wrote the route of Friday Night and has joined Foxes."}, mia.ListNotificationTexts(openapi.NotificationKindAnnouncement))
}

func TestTeamOfAnotherCrawlIsRefused(t *testing.T) {
	server, other, _, _ := startRace(t)
	crawl := server.PublishCrawl(openapi.CrawlModeRace, other.Organiser)

	crawl.Join(server.SignIn("ria"), &other.Teams[0].ID).RequireError(http.StatusNotFound, "team_not_found")
}
