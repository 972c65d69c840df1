package friend_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func listBlockedUsers(user servertest.User) []openapi.UserSummary {
	return servertest.Decode[openapi.UserList](user.Get("/blocks")).Items
}

func TestBlockEndsTheFriendship(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	server.MakeFriends(alex, mia)

	alex.Block(mia)

	assert.Empty(t, append(listFriendships(alex), listFriendships(mia)...))
}

func TestBlockIsListedOnlyForTheBlocker(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")

	alex.Block(mia)
	alex.Block(mia)

	require.Len(t, listBlockedUsers(alex), 1)
	assert.Equal(t, mia.ID, listBlockedUsers(alex)[0].ID)
	assert.Empty(t, listBlockedUsers(mia))
}

func TestBlockedUserCannotTellTheBlockerFromAnUnknownUser(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	alex.Block(mia)

	assert.Equal(t, string(sendRequest(mia, "nobody").Body), string(sendRequest(mia, "alex").Body))
	sendRequest(alex, "mia").RequireError(http.StatusConflict, "user_blocked")
}

func TestOnlyTheBlockerCanUnblock(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	alex.Block(mia)

	mia.Delete("/blocks/" + alex.ID.String()).RequireSuccess()
	sendRequest(mia, "alex").RequireError(http.StatusNotFound, "user_not_found")

	alex.Delete("/blocks/" + mia.ID.String()).RequireSuccess()
	sendRequest(mia, "alex").RequireSuccess()
}

func TestBlockRefusesOneselfAndUnknownUsers(t *testing.T) {
	alex := servertest.New(t).SignIn("alex")

	alex.Put("/blocks/"+alex.ID.String(), nil).RequireError(http.StatusBadRequest, "own_account")
	alex.Put("/blocks/"+uuid.NewString(), nil).RequireError(http.StatusNotFound, "user_not_found")
}
