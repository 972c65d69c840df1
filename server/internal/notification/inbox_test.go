package notification_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/notification"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func createAnnouncement(server *servertest.Server, actorID *uuid.UUID, text string, recipientIDs ...uuid.UUID) {
	require.NoError(server.T, notification.Create(server.DB, notification.Event{
		Kind: openapi.NotificationKindAnnouncement, ActorID: actorID, RecipientIDs: recipientIDs, Text: text, CreatedAt: server.Clock.Now(),
	}))
}

func getInbox(user servertest.User, query string) openapi.NotificationList {
	return servertest.Decode[openapi.NotificationList](user.Get("/notifications" + query))
}

func TestTextUsesTheActorsCurrentName(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	createAnnouncement(server, &alex.ID, "joined a team.", mia.ID)

	alex.Patch("/me", openapi.MeUpdate{DisplayName: new("Alexandra")}).RequireSuccess()

	item := getInbox(mia, "").Items[0]
	assert.Equal(t, "Alexandra joined a team.", item.Text)
	assert.Equal(t, alex.ID, item.Actor.ID)
}

func TestActorIsNotNotified(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")

	createAnnouncement(server, &alex.ID, "joined a team.", alex.ID)

	assert.Empty(t, getInbox(alex, "").Items)
}

func TestPagesListEachNotificationOnceNewestFirst(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	for index := range 5 {
		createAnnouncement(server, nil, fmt.Sprint(index), mia.ID)
		server.Clock.Advance(time.Duration(index%2) * time.Second)
	}

	var texts []string
	for cursor := new(""); cursor != nil; {
		page := getInbox(mia, "?limit=2&cursor="+*cursor)
		assert.Equal(t, 5, page.UnreadCount)
		for _, item := range page.Items {
			assert.Nil(t, item.Actor)
			texts = append(texts, item.Text)
		}
		cursor = page.NextCursor
	}

	assert.Equal(t, []string{"4", "3", "2", "1", "0"}, texts)
}

func TestInvalidCursorIsRefused(t *testing.T) {
	servertest.New(t).SignIn("mia").Get("/notifications?cursor=page2").RequireError(http.StatusBadRequest, "invalid_cursor")
}

func TestMarkReadLeavesNewerNotificationsAndOtherInboxes(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	createAnnouncement(server, nil, "seen", alex.ID, mia.ID)
	until := getInbox(mia, "").Items[0].CreatedAt
	server.Clock.Advance(time.Millisecond)
	createAnnouncement(server, nil, "unseen", mia.ID)

	mia.Post("/notifications/read", openapi.NotificationReadInput{Until: until}).RequireSuccess()

	inbox := getInbox(mia, "")
	assert.Equal(t, []any{1, false, true}, []any{inbox.UnreadCount, inbox.Items[0].IsRead, inbox.Items[1].IsRead})
	assert.Equal(t, 1, getInbox(alex, "").UnreadCount)
}

func TestJobDeletesNotificationsAfterNinetyDays(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	createAnnouncement(server, nil, "old", mia.ID)
	server.Clock.Advance(91 * 24 * time.Hour)
	createAnnouncement(server, nil, "new", mia.ID)

	server.RunJobs()

	items := getInbox(mia, "").Items
	require.Len(t, items, 1)
	assert.Equal(t, "new", items[0].Text)
}
