package friend_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func requestProfile(viewer, user servertest.User) servertest.Response {
	return viewer.Get("/users/" + user.ID.String())
}

func TestFriendsProfileShowsTotalsAndSharedNights(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	shared := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	shared.VisitStops(mia, 0)
	shared.Transition("end")
	server.StartCrawl(openapi.CrawlModePlain, mia).Transition("end")
	server.PublishCrawl(openapi.CrawlModePlain, alex, mia)

	profile := servertest.Decode[openapi.UserProfile](requestProfile(alex, mia))

	assert.Equal(t, []int{10, 1}, []int{*profile.PointsTotal, *profile.CheckInCount})
	assert.Equal(t, []openapi.SharedCrawl{{ID: shared.ID, Title: shared.Title, Mode: shared.Mode, StartAt: *shared.StartedAt}}, profile.SharedCrawls)
}

func TestProfileWithholdsTotalsFromNonFriends(t *testing.T) {
	server := servertest.New(t)
	alex, member, requester := server.SignIn("alex"), server.SignIn("member"), server.SignIn("requester")
	server.PublishCrawl(openapi.CrawlModePlain, alex, member)
	requestFriendship(requester, alex)

	for _, viewer := range []servertest.User{member, requester} {
		profile := servertest.Decode[openapi.UserProfile](requestProfile(viewer, alex))
		assert.Nil(t, profile.PointsTotal)
		assert.Nil(t, profile.CheckInCount)
	}
}

func TestBlockHidesTheProfileDespiteASharedCrawl(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.PublishCrawl(openapi.CrawlModePlain, server.SignIn("organiser"), alex, mia)

	alex.Block(mia)

	requestProfile(mia, alex).RequireError(http.StatusNotFound, "user_not_found")
	requestProfile(alex, mia).RequireError(http.StatusNotFound, "user_not_found")
}
