package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	mia := servertest.New(t).SignIn("mia")
	expected := servertest.Decode[openapi.Me](mia.Get("/me"))
	expected.DisplayName, expected.ShareLocation = "Mia K", true

	updated := servertest.Decode[openapi.Me](mia.Patch("/me", fields{"displayName": " Mia\u202e K ", "shareLocation": true}))

	assert.Equal(t, expected, updated)
	assert.Equal(t, expected, servertest.Decode[openapi.Me](mia.Get("/me")))
}

func TestUpdateStoresZeroValues(t *testing.T) {
	mia := servertest.New(t).SignIn("mia")
	mia.Patch("/me", fields{"avatarColor": 3, "shareLocation": true}).RequireSuccess()

	mia.Patch("/me", fields{"avatarColor": 0, "shareLocation": false, "notificationsEnabled": false}).RequireSuccess()

	me := servertest.Decode[openapi.Me](mia.Get("/me"))
	assert.Equal(t, []any{0, false, false}, []any{me.AvatarColor, me.ShareLocation, me.NotificationsEnabled})
}

func TestUpdateRefusesBadNames(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	server.SignIn("jon")

	mia.Patch("/me", fields{"username": "JON"}).RequireError(http.StatusConflict, "username_taken")
	mia.Patch("/me", fields{"username": "mia k"}).RequireError(http.StatusBadRequest, "invalid_username")
	mia.Patch("/me", fields{"username": "fuckmia"}).RequireError(http.StatusBadRequest, "username_not_allowed")
	mia.Patch("/me", fields{"displayName": " \u200b "}).RequireError(http.StatusBadRequest, "invalid_display_name")
	mia.Patch("/me", fields{"displayName": "Shit Head"}).RequireError(http.StatusBadRequest, "display_name_not_allowed")
}

func TestUpdateAcceptsTheCurrentUsername(t *testing.T) {
	mia := servertest.New(t).SignIn("mia")

	assert.Equal(t, "mia", servertest.Decode[openapi.Me](mia.Patch("/me", fields{"username": "Mia"})).Username)
}
