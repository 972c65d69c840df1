package bar_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestDetailListsTheWeekFromTheLocalDate(t *testing.T) {
	server := servertest.New(t)
	bar := server.InsertBar(center, model.Bar{Name: "Kaisla", OpeningHours: new("Sa 16:00-02:00; Mo 18:00+")})
	server.Clock.Advance(5 * time.Hour) // Saturday 01:00 in Helsinki, and still Friday in UTC

	week := getDetail(server.SignIn("alex"), bar.ID).Week

	require.Len(t, week, 7)
	assert.Equal(t, "2027-02-13", week[0].Date.String())
	assert.Equal(t, []openapi.OpeningSpan{{StartMinute: 960, EndMinute: new(1560)}}, week[0].Spans)
	assert.Empty(t, week[1].Spans)
	assert.Equal(t, []openapi.OpeningSpan{{StartMinute: 1080}}, week[2].Spans)
}

func TestDetailOfAnUnknownBarIsNotFound(t *testing.T) {
	servertest.New(t).SignIn("alex").Get("/bars/n-404").RequireError(http.StatusNotFound, "bar_not_found")
}

func TestDetailCountsOwnCheckInsNewestFirst(t *testing.T) {
	server := servertest.New(t)
	bar, alex := server.InsertBar(center, model.Bar{Name: "Kaisla"}), server.SignIn("alex")
	for range 11 {
		server.Clock.Advance(time.Hour)
		checkIn(alex, bar.ID, center)
	}

	detail := getDetail(alex, bar.ID)

	assert.Equal(t, 11, detail.MyCheckInCount)
	require.Len(t, detail.MyCheckInTimes, 10)
	assert.Equal(t, server.Clock.Now(), detail.MyCheckInTimes[0])
}

func TestDetailShowsOnlyFriendsWhoHaveBeen(t *testing.T) {
	server := servertest.New(t)
	bar := server.InsertBar(center, model.Bar{Name: "Kaisla"})
	alex, mia, blocked, stranger := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon"), server.SignIn("sam")
	server.MakeFriends(alex, mia, blocked)
	for _, user := range []servertest.User{mia, blocked, stranger} {
		checkIn(user, bar.ID, center)
	}
	alex.Block(blocked)

	visits := getDetail(alex, bar.ID).FriendVisits

	require.Len(t, visits, 1)
	assert.Equal(t, mia.ID, visits[0].User.ID)
	assert.Equal(t, servertest.StartTime, visits[0].LastCheckInAt)
}

func TestFavouritesAreListedNewestFirstAndPerUser(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	for _, name := range []string{"First", "Second"} {
		server.Clock.Advance(time.Minute)
		alex.Put("/bars/"+server.InsertBar(center, model.Bar{Name: name}).ID+"/favourite", nil).RequireSuccess()
	}

	assert.Equal(t, []string{"Second", "First"}, listNames(servertest.Decode[openapi.BarList](alex.Get("/me/favourites")).Items))
	assert.Empty(t, servertest.Decode[openapi.BarList](server.SignIn("mia").Get("/me/favourites")).Items)
}

func TestFavouriteTogglesIdempotently(t *testing.T) {
	server := servertest.New(t)
	bar, alex := server.InsertBar(center, model.Bar{Name: "Kaisla"}), server.SignIn("alex")

	for _, method := range []string{http.MethodPut, http.MethodPut, http.MethodDelete, http.MethodDelete} {
		alex.Send(method, "/bars/"+bar.ID+"/favourite", nil).RequireSuccess()
		assert.Equal(t, method == http.MethodPut, getDetail(alex, bar.ID).IsFavourite)
	}
}

func TestTagVoteNeedsACheckIn(t *testing.T) {
	server := servertest.New(t)
	bar := server.InsertBar(center, model.Bar{Name: "Kaisla"})

	server.SignIn("alex").Put("/bars/"+bar.ID+"/votes/cheap", nil).RequireError(http.StatusForbidden, "check_in_required")
}

func TestTagVotesCountOncePerUserAndCanBeWithdrawn(t *testing.T) {
	server := servertest.New(t)
	bar, alex, mia := server.InsertBar(center, model.Bar{Name: "Kaisla"}), server.SignIn("alex"), server.SignIn("mia")
	path := "/bars/" + bar.ID + "/votes/cheap"
	checkIn(alex, bar.ID, center)
	checkIn(mia, bar.ID, center)
	for _, user := range []servertest.User{alex, alex, mia} {
		user.Put(path, nil).RequireSuccess()
	}
	assert.Contains(t, getDetail(alex, bar.ID).TagVotes, openapi.TagVote{Tag: openapi.VoteTagCheap, VoteCount: 2, HasMyVote: true})

	alex.Delete(path).RequireSuccess()

	detail := getDetail(alex, bar.ID)
	assert.Contains(t, detail.TagVotes, openapi.TagVote{Tag: openapi.VoteTagCheap, VoteCount: 1})
	assert.Equal(t, []openapi.BarTag{openapi.BarTagCheap}, detail.Bar.Tags)
}
