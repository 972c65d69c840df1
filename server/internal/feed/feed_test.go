package feed_test

import (
	"fmt"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

var barPoint = geo.Point{Lat: 60.1699, Lon: 24.9445}

func getFeed(user servertest.User, query string) openapi.Feed {
	return servertest.Decode[openapi.Feed](user.Get("/feed" + query))
}

func listItems(user servertest.User, kind openapi.FeedItemKind) []openapi.FeedItem {
	return slices.DeleteFunc(getFeed(user, "").Items, func(item openapi.FeedItem) bool { return item.Kind != kind })
}

func TestAcceptance1CheckInAt50MetresEarnsPointsAndReachesAFriendsFeed(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	bar := server.InsertStopBar("Kaisla", barPoint)
	position := geo.Offset(barPoint, 0, 50)

	checkIn := servertest.Decode[openapi.CheckIn](alex.Post("/check-ins",
		openapi.CheckInInput{BarID: &bar.ID, Lat: position.Lat, Lon: position.Lon, AccuracyM: 10}))

	assert.Equal(t, 10, alex.GetPointsTotal())
	items := getFeed(mia, "").Items
	require.Len(t, items, 1)
	assert.Equal(t, []any{checkIn.ID.String(), alex.ID, checkIn.Bar, 10}, []any{items[0].ID, items[0].User.ID, *items[0].Bar, *items[0].Points})
}

func TestFriendsSeeNoEmailBirthDateOrCheckInCoordinates(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	input := servertest.NewCheckInInput(crawl.Bars[0])
	input.Lat = 60.1701234
	alex.Post("/check-ins", input).RequireSuccess()

	paths := []string{
		"/feed", "/leaderboard", "/friendships", "/notifications", "/me/export", "/users/" + alex.ID.String(),
		"/bars/" + crawl.Bars[0].ID, crawl.GetPath(""), crawl.GetPath("/live"),
	}
	require.NoError(t, server.DB.Model(&model.User{ID: alex.ID}).Update("birth_date", "1988-03-04").Error)
	for _, path := range paths {
		response := mia.Get(path)
		response.RequireSuccess()
		assert.NotRegexp(t, `alex@|1988-03-04|60\.1701234`, string(response.Body), path)
	}
}

func TestFeedExcludesStrangersAndPendingFriends(t *testing.T) {
	server := servertest.New(t)
	alex, requester := server.SignIn("alex"), server.SignIn("requester")
	requester.Post("/friendships", openapi.FriendshipInput{Username: "alex"}).RequireSuccess()
	bar := server.InsertStopBar("Kaisla", barPoint)
	for _, user := range []servertest.User{alex, requester, server.SignIn("stranger")} {
		user.CheckIn(bar).RequireSuccess()
	}

	items := getFeed(alex, "").Items

	require.Len(t, items, 1)
	assert.Equal(t, alex.ID, items[0].User.ID)
}

func TestBlockHidesEachUsersItemsFromTheOther(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	for _, user := range []servertest.User{alex, mia} {
		crawl.VisitStops(user, 0)
		crawl.AddPhoto(user)
	}
	crawl.Transition("end")

	alex.Block(mia)

	for _, user := range []servertest.User{alex, mia} {
		items := getFeed(user, "").Items
		assert.Len(t, items, 3)
		for _, item := range items {
			assert.Equal(t, user.ID, item.User.ID)
		}
	}
}

func TestResultAppearsOnceUnderTheWinnerWithoutSips(t *testing.T) {
	server := servertest.New(t)
	alex, mia, viewer := server.SignIn("alex"), server.SignIn("mia"), server.SignIn("viewer")
	server.MakeFriends(alex, mia, viewer)
	crawl := server.StartCrawl(openapi.CrawlModeGolf, alex, mia)
	crawl.SaveScore(alex, 0, 5).RequireSuccess()
	crawl.SaveScore(mia, 0, 2).RequireSuccess()
	crawl.Transition("end")

	items := getFeed(viewer, "").Items

	require.Len(t, items, 1)
	assert.Equal(t, []any{mia.ID, 30, openapi.FeedResult{IsWinner: true, StopCount: 3, PlayerCount: 2}},
		[]any{items[0].User.ID, *items[0].Points, *items[0].Result})
	assert.False(t, items[0].Crawl.IsParticipant)
	assert.True(t, getFeed(alex, "").Items[0].Crawl.IsParticipant)
	assert.NotRegexp(t, `(?i)sips|golfScore`, string(viewer.Get("/feed").Body))
}

func TestOverdueCrawlHasAResultBeforeTheJobRuns(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	server.StartCrawl(openapi.CrawlModePlain, alex)

	server.Clock.Advance(12 * time.Hour)

	assert.Len(t, listItems(alex, openapi.FeedItemKindResult), 1)
}

func TestPhotosOfOneCrawlFormOneItemWithoutHiddenOnes(t *testing.T) {
	server := servertest.New(t)
	alex, viewer := server.SignIn("alex"), server.SignIn("viewer")
	server.MakeFriends(alex, viewer)
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex)
	var photos []openapi.Photo
	for range 5 {
		server.Clock.Advance(time.Minute)
		photos = append(photos, crawl.AddPhoto(alex))
	}
	alex.Post("/photos/"+photos[4].ID.String()+"/hide", nil).RequireSuccess()

	items := getFeed(viewer, "").Items

	require.Len(t, items, 1)
	assert.Equal(t, 4, *items[0].PhotoCount)
	assert.Equal(t, []openapi.Photo{photos[3], photos[2], photos[1]}, *items[0].Photos)
}

func TestRivalsCheckInAndPhotoStayHiddenUntilTheViewerReachesTheStop(t *testing.T) {
	server := servertest.New(t)
	racer, rival := server.SignIn("racer"), server.SignIn("rival")
	server.MakeFriends(racer, rival)
	crawl := server.StartRace(server.SignIn("organiser"), []servertest.User{racer}, []servertest.User{rival})
	crawl.VisitStops(rival, 0, 1)
	crawl.AddPhoto(rival)

	items := getFeed(racer, "").Items
	require.Len(t, items, 1)
	assert.Equal(t, crawl.Bars[0].ID, items[0].Bar.ID)

	crawl.VisitStops(racer, 0, 1)
	assert.Len(t, listItems(racer, openapi.FeedItemKindCheckIn), 4)
	assert.Len(t, listItems(racer, openapi.FeedItemKindPhotos), 1)
}

func TestHiddenCheckInsDoNotPushOlderOnesOffThePage(t *testing.T) {
	server := servertest.New(t)
	racer, rivals := server.SignIn("racer"), []servertest.User{server.SignIn("mia"), server.SignIn("jon")}
	server.MakeFriends(racer, rivals[0], rivals[1])
	crawl := server.StartRace(server.SignIn("organiser"), []servertest.User{racer}, rivals)
	crawl.VisitStops(racer, 0)
	crawl.VisitStops(rivals[0], 0, 1)
	crawl.VisitStops(rivals[1], 1)

	page := getFeed(racer, "?limit=1")

	require.Len(t, page.Items, 1)
	assert.Equal(t, crawl.Bars[0].ID, page.Items[0].Bar.ID)
	assert.NotNil(t, page.NextCursor)
}

// playNights has each of friends play crawlCount crawls. Many of the items share one instant.
func playNights(server *servertest.Server, friends []servertest.User, crawlCount int) {
	for range crawlCount {
		crawl := server.StartCrawl(openapi.CrawlModePlain, friends[0], friends[1:]...)
		for _, bar := range crawl.Bars[:2] {
			server.Clock.Advance(time.Minute)
			for _, user := range friends {
				user.CheckIn(bar).RequireSuccess()
				crawl.AddPhoto(user)
			}
		}
		crawl.Transition("end")
	}
}

func TestPagesOfAnySizeListEveryItemOnceInOrder(t *testing.T) {
	server := servertest.New(t)
	friends := []servertest.User{server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon"), server.SignIn("sam")}
	server.MakeFriends(friends...)
	playNights(server, friends, 3)
	expected := getFeed(friends[0], "?limit=100").Items
	require.Len(t, expected, 3*(4*2+4+1))
	require.True(t, slices.IsSortedFunc(expected, func(a, b openapi.FeedItem) int { return b.OccurredAt.Compare(a.OccurredAt) }))

	for _, limit := range []int{1, 2, 5, 13} {
		var items []openapi.FeedItem
		for cursor := new(""); cursor != nil; {
			page := getFeed(friends[0], fmt.Sprintf("?limit=%d&cursor=%s", limit, *cursor))
			items, cursor = append(items, page.Items...), page.NextCursor
		}
		assert.Equal(t, expected, items, "limit %d", limit)
	}
}

func TestQueryCountDoesNotGrowWithTheRows(t *testing.T) {
	server := servertest.New(t)
	friends := []servertest.User{server.SignIn("alex"), server.SignIn("mia"), server.SignIn("jon")}
	server.MakeFriends(friends...)
	var queryCount atomic.Int64
	countQuery := func(*gorm.DB) { queryCount.Add(1) }
	require.NoError(t, server.DB.Callback().Query().Register("count_queries", countQuery))
	require.NoError(t, server.DB.Callback().Row().Register("count_queries", countQuery))
	countQueries := func() int64 {
		queryCount.Store(0)
		getFeed(friends[0], "")
		friends[0].Get("/leaderboard").RequireSuccess()
		return queryCount.Load()
	}
	playNights(server, friends[:1], 1)
	countWithFewRows := countQueries()

	playNights(server, friends, 3)
	server.CreateFriends(friends[0], 50)

	assert.Positive(t, countWithFewRows)
	assert.Equal(t, countWithFewRows, countQueries())
}
