package crawl_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func listCrawls(user servertest.User, query string) (crawlIDs []uuid.UUID, nextCursor *string) {
	list := servertest.Decode[openapi.CrawlList](user.Get("/crawls" + query))
	for _, item := range list.Items {
		crawlIDs = append(crawlIDs, item.ID)
	}
	return crawlIDs, list.NextCursor
}

func TestListOrdersLiveUpcomingAndDraftCrawls(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	draft := server.CreateDraft(alex, openapi.CrawlModePlain, 0)
	upcoming := server.PublishCrawl(openapi.CrawlModePlain, alex)
	live := server.StartCrawl(openapi.CrawlModePlain, alex)
	server.StartCrawl(openapi.CrawlModePlain, alex).Transition("end")
	server.PublishCrawl(openapi.CrawlModePlain, server.SignIn("mia"))

	crawlIDs, _ := listCrawls(alex, "")

	assert.Equal(t, []uuid.UUID{live.ID, upcoming.ID, draft.ID}, crawlIDs)
}

func TestFinishedCrawlsArePagedNewestFirst(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	ended := server.StartCrawl(openapi.CrawlModePlain, alex)
	ended.Transition("end")
	overdue := server.StartCrawl(openapi.CrawlModePlain, alex)
	server.Clock.Advance(13 * time.Hour)

	firstPage, cursor := listCrawls(alex, "?state=finished&limit=1")
	require.NotNil(t, cursor)
	secondPage, cursor := listCrawls(alex, "?state=finished&limit=1&cursor="+url.QueryEscape(*cursor))

	assert.Equal(t, []uuid.UUID{overdue.ID}, firstPage)
	assert.Equal(t, []uuid.UUID{ended.ID}, secondPage)
	assert.Nil(t, cursor)
}

func TestDraftIsHiddenFromAnInvitedFriendUntilPublish(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)
	crawl := server.CreateDraft(alex, openapi.CrawlModePlain, 2)
	alex.Post(crawl.GetPath("/invitations"), openapi.InvitationInput{UserIds: []uuid.UUID{mia.ID}}).RequireSuccess()

	mia.Get(crawl.GetPath("")).RequireError(http.StatusNotFound, "crawl_not_found")
	crawl.Join(mia, nil).RequireError(http.StatusNotFound, "invalid_join_code")
	crawlIDs, _ := listCrawls(mia, "")
	assert.Empty(t, crawlIDs)
	assert.Empty(t, mia.ListNotificationTexts(openapi.NotificationKindInvitation))

	crawl.Transition("publish")

	crawlIDs, _ = listCrawls(mia, "")
	assert.Equal(t, []uuid.UUID{crawl.ID}, crawlIDs)
	assert.Equal(t, []string{"Alex invited you to Friday Night."}, mia.ListNotificationTexts(openapi.NotificationKindInvitation))
}

func TestCrawlAnswersNotFoundToANonParticipant(t *testing.T) {
	server := servertest.New(t)
	crawl, stranger := server.StartCrawl(openapi.CrawlModePlain, server.SignIn("alex")), server.SignIn("sam")

	for _, suffix := range []string{"", "/live", "/results"} {
		stranger.Get(crawl.GetPath(suffix)).RequireError(http.StatusNotFound, "crawl_not_found")
	}
	stranger.Post(crawl.GetPath("/end"), nil).RequireError(http.StatusNotFound, "crawl_not_found")
}
