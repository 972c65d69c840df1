package membership_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func publishCrawl(t *testing.T) (server *servertest.Server, crawl *servertest.Crawl, alex, mia servertest.User) {
	server = servertest.New(t)
	alex, mia = server.SignIn("alex"), server.SignIn("mia")
	return server, server.PublishCrawl(openapi.CrawlModePlain, alex), alex, mia
}

func inviteUsers(crawl *servertest.Crawl, users ...servertest.User) servertest.Response {
	var userIDs []uuid.UUID
	for _, user := range users {
		userIDs = append(userIDs, user.ID)
	}
	return crawl.Organiser.Post(crawl.GetPath("/invitations"), openapi.InvitationInput{UserIds: userIDs})
}

func getParticipantPath(crawl *servertest.Crawl, user servertest.User) string {
	return crawl.GetPath("/participants/" + user.ID.String())
}

func TestJoinCodeIgnoresCaseAndSpacingAndWorksWhileLive(t *testing.T) {
	_, crawl, _, mia := publishCrawl(t)
	crawl.Transition("start")
	code := strings.ToLower(*crawl.JoinCode)

	view := servertest.Decode[openapi.Crawl](mia.Post("/crawls/join", openapi.JoinInput{JoinCode: " " + code[:4] + "-" + code[4:] + "\n"}))

	assert.Equal(t, openapi.ParticipantStatusJoined, view.MyStatus)
	assert.Equal(t, openapi.ParticipantRoleMember, view.MyRole)
}

func TestJoiningTwiceAtOnceAddsOneMember(t *testing.T) {
	_, crawl, alex, mia := publishCrawl(t)
	join := func() servertest.Response { return crawl.Join(mia, nil) }

	assert.Equal(t, 2, servertest.CountSuccesses(servertest.SendInParallel(join, join)))
	assert.Len(t, crawl.GetView(alex).Participants, 2)
}

func TestPreviewDescribesTheCrawl(t *testing.T) {
	_, crawl, alex, mia := publishCrawl(t)
	path := "/join-codes/" + *crawl.JoinCode

	preview := servertest.Decode[openapi.JoinPreview](mia.Get(path))

	assert.Equal(t, "Alex", preview.Organiser.DisplayName)
	assert.Equal(t, []int{3, 1}, []int{preview.StopCount, preview.ParticipantCount})
	assert.Nil(t, preview.JoinedCrawlID)
	assert.Equal(t, &crawl.ID, servertest.Decode[openapi.JoinPreview](alex.Get(path)).JoinedCrawlID)
}

func TestJoinCodeStopsWorking(t *testing.T) {
	causes := map[string]func(*servertest.Server, *servertest.Crawl){
		"revoked": func(_ *servertest.Server, crawl *servertest.Crawl) {
			crawl.Organiser.Delete(crawl.GetPath("/join-code")).RequireSuccess()
		},
		"renewed": func(_ *servertest.Server, crawl *servertest.Crawl) {
			crawl.Organiser.Post(crawl.GetPath("/join-code"), nil).RequireSuccess()
		},
		"ended": func(_ *servertest.Server, crawl *servertest.Crawl) {
			crawl.Organiser.Post(crawl.GetPath("/end"), nil).RequireSuccess()
		},
		"overdue": func(server *servertest.Server, _ *servertest.Crawl) { server.Clock.Advance(12 * time.Hour) },
	}
	for name, cause := range causes {
		t.Run(name, func(t *testing.T) {
			server, crawl, _, mia := publishCrawl(t)
			crawl.Transition("start")

			cause(server, crawl)

			crawl.Join(mia, nil).RequireError(http.StatusNotFound, "invalid_join_code")
		})
	}
}

func TestCodeGuessesAreRateLimited(t *testing.T) {
	_, crawl, _, mia := publishCrawl(t)
	for range 20 {
		mia.Get("/join-codes/WRONG234").RequireError(http.StatusNotFound, "invalid_join_code")
	}

	crawl.Join(mia, nil).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestRemovedMemberCannotRejoin(t *testing.T) {
	_, crawl, alex, mia := publishCrawl(t)
	crawl.Join(mia, nil).RequireSuccess()

	alex.Delete(getParticipantPath(crawl, mia)).RequireSuccess()

	mia.Get(crawl.GetPath("")).RequireError(http.StatusNotFound, "crawl_not_found")
	crawl.Join(mia, nil).RequireError(http.StatusForbidden, "cannot_join")
}

func TestUserBlockedByTheOrganiserCannotJoin(t *testing.T) {
	_, crawl, alex, mia := publishCrawl(t)
	alex.Block(mia)

	crawl.Join(mia, nil).RequireError(http.StatusForbidden, "cannot_join")
}

func TestCrawlHoldsTwoHundredParticipants(t *testing.T) {
	server, crawl, alex, mia := publishCrawl(t)
	require.NoError(t, server.DB.Exec(`INSERT INTO participants (id, crawl_id, status, is_route_author, is_winner, joined_at, created_at)
		SELECT gen_random_uuid(), ?, 'joined', false, false, now(), now() FROM generate_series(1, 198)`, crawl.ID).Error)
	crawl.Join(server.SignIn("jon"), nil).RequireSuccess()
	server.MakeFriends(alex, mia)

	crawl.Join(mia, nil).RequireError(http.StatusConflict, "crawl_full")
	inviteUsers(crawl, mia).RequireError(http.StatusConflict, "crawl_full")
}

func TestInvitedFriendReadsThePlanAndAccepts(t *testing.T) {
	server, crawl, alex, mia := publishCrawl(t)
	server.MakeFriends(alex, mia)
	inviteUsers(crawl, mia, mia).RequireSuccess()
	inviteUsers(crawl, mia).RequireSuccess()

	assert.Nil(t, crawl.GetView(mia).JoinCode)
	mia.Get(crawl.GetPath("/live")).RequireError(http.StatusForbidden, "not_joined")
	view := servertest.Decode[openapi.Crawl](mia.Post(crawl.GetPath("/accept"), nil))

	assert.Equal(t, openapi.ParticipantStatusJoined, view.MyStatus)
	assert.Len(t, mia.ListNotificationTexts(openapi.NotificationKindInvitation), 1)
}

func TestDeclinedInvitationShowsOnlyToTheOrganiser(t *testing.T) {
	server, crawl, alex, mia := publishCrawl(t)
	jon := server.SignIn("jon")
	server.MakeFriends(alex, mia)
	inviteUsers(crawl, mia).RequireSuccess()
	crawl.Join(jon, nil).RequireSuccess()

	mia.Post(crawl.GetPath("/decline"), nil).RequireSuccess()

	mia.Get(crawl.GetPath("")).RequireError(http.StatusNotFound, "crawl_not_found")
	assert.Equal(t, openapi.ParticipantStatusDeclined, crawl.GetView(alex).Participants[2].Status)
	assert.Len(t, crawl.GetView(jon).Participants, 2)
}

func TestOnlyFriendsCanBeInvited(t *testing.T) {
	_, crawl, _, mia := publishCrawl(t)

	inviteUsers(crawl, mia).RequireError(http.StatusForbidden, "not_friend")
}

func TestWithdrawnInvitationDoesNotBlockTheJoinCode(t *testing.T) {
	server, crawl, alex, mia := publishCrawl(t)
	server.MakeFriends(alex, mia)
	inviteUsers(crawl, mia).RequireSuccess()

	alex.Delete(getParticipantPath(crawl, mia)).RequireSuccess()

	mia.Post(crawl.GetPath("/accept"), nil).RequireError(http.StatusNotFound, "crawl_not_found")
	crawl.Join(mia, nil).RequireSuccess()
}

func TestCorrectCodesDoNotCountAsGuesses(t *testing.T) {
	_, crawl, _, mia := publishCrawl(t)
	for range 20 {
		mia.Get("/join-codes/" + *crawl.JoinCode).RequireSuccess()
	}

	crawl.Join(mia, nil).RequireSuccess()
}
