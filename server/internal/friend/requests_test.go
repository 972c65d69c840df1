package friend_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/friend"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func sendRequest(user servertest.User, username string) servertest.Response {
	return user.Post("/friendships", openapi.FriendshipInput{Username: username})
}

// requestFriendship returns the path of the new friendship.
func requestFriendship(requester, addressee servertest.User) string {
	return "/friendships/" + servertest.Decode[openapi.Friendship](sendRequest(requester, addressee.Username)).ID.String()
}

func listFriendships(user servertest.User) []openapi.Friendship {
	return servertest.Decode[openapi.FriendshipList](user.Get("/friendships")).Items
}

func listNotificationTexts(user servertest.User) []string {
	var texts []string
	for _, item := range servertest.Decode[openapi.NotificationList](user.Get("/notifications")).Items {
		texts = append(texts, item.Text)
	}
	return texts
}

func TestRequestReachesTheAddressee(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")

	sent := servertest.Decode[openapi.Friendship](sendRequest(alex, " @MIA "))

	assert.Equal(t, []openapi.Friendship{sent}, listFriendships(alex))
	received := listFriendships(mia)[0]
	assert.Equal(t, []any{sent.ID, alex.ID, openapi.FriendshipStatusPending, true},
		[]any{received.ID, received.User.ID, received.Status, received.IsIncoming})
	assert.Equal(t, []string{"Alex sent you a friend request."}, listNotificationTexts(mia))
}

func TestRepeatedRequestNotifiesOnce(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")

	firstPath, secondPath := requestFriendship(alex, mia), requestFriendship(alex, mia)

	assert.Equal(t, firstPath, secondPath)
	assert.Len(t, listNotificationTexts(mia), 1)
}

func TestAcceptMakesFriendsAndNotifiesOnce(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	path := requestFriendship(alex, mia)

	for range 2 {
		assert.Equal(t, openapi.FriendshipStatusAccepted, servertest.Decode[openapi.Friendship](mia.Post(path+"/accept", nil)).Status)
	}

	assert.Equal(t, openapi.FriendshipStatusAccepted, listFriendships(alex)[0].Status)
	assert.Equal(t, []string{"Mia accepted your friend request."}, listNotificationTexts(alex))
}

func TestRequesterCannotAnswerTheirOwnRequest(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	path := requestFriendship(alex, server.SignIn("mia"))

	alex.Post(path+"/accept", nil).RequireError(http.StatusNotFound, "friendship_not_found")
	alex.Post(path+"/decline", nil).RequireError(http.StatusNotFound, "friendship_not_found")
}

func TestConcurrentCrossingRequestsBecomeOneFriendship(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	for index := range 10 {
		other := server.SignIn(fmt.Sprintf("user%d", index))

		var group sync.WaitGroup
		group.Go(func() { assert.True(t, sendRequest(alex, other.Username).IsSuccess()) })
		group.Go(func() { assert.True(t, sendRequest(other, alex.Username).IsSuccess()) })
		group.Wait()

		friendships := listFriendships(other)
		require.Len(t, friendships, 1)
		assert.Equal(t, openapi.FriendshipStatusAccepted, friendships[0].Status)
	}
}

func TestDeclinedRequestDisappearsSilently(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	path := requestFriendship(alex, mia)

	mia.Post(path+"/decline", nil).RequireSuccess()

	assert.Empty(t, append(listFriendships(alex), listFriendships(mia)...))
	assert.Empty(t, append(listNotificationTexts(alex), listNotificationTexts(mia)...))
	mia.Post(path+"/accept", nil).RequireError(http.StatusNotFound, "friendship_not_found")
}

func TestRequestAfterADeclineNeedsAcceptance(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	mia.Post(requestFriendship(alex, mia)+"/decline", nil).RequireSuccess()

	assert.Equal(t, openapi.FriendshipStatusPending, servertest.Decode[openapi.Friendship](sendRequest(mia, "alex")).Status)
}

func TestRemoveEndsTheFriendshipForBoth(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)

	mia.Delete("/friendships/" + listFriendships(mia)[0].ID.String()).RequireSuccess()

	assert.Empty(t, append(listFriendships(alex), listFriendships(mia)...))
}

func TestRequestRefusalsNameTheCause(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	server.MakeFriends(alex, server.SignIn("mia"))

	sendRequest(alex, "nobody").RequireError(http.StatusNotFound, "user_not_found")
	sendRequest(alex, "alex").RequireError(http.StatusBadRequest, "own_username")
	sendRequest(alex, "mia").RequireError(http.StatusConflict, "already_friends")
}

func TestFriendCountIsLimited(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.CreateFriends(alex, friend.MaxFriendCount)

	sendRequest(alex, "mia").RequireError(http.StatusConflict, "too_many_friends")
	alex.Post(requestFriendship(mia, alex)+"/accept", nil).RequireError(http.StatusConflict, "too_many_friends")
}
