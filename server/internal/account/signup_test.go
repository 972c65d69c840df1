package account_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

type fields = map[string]any

func requestSignUpToken(server *servertest.Server, email string) string {
	return *servertest.Decode[openapi.SignInResult](verifyCode(server, email, requestCode(server, email))).SignUpToken
}

func signUp(server *servertest.Server, signUpToken string, overrides fields) servertest.Response {
	body := fields{
		"signUpToken": signUpToken, "birthDate": "1990-04-01", "country": "FI", "timeZone": "Europe/Helsinki",
		"username": "nina", "displayName": "Nina",
	}
	maps.Copy(body, overrides)
	return server.NewClient("").Post("/auth/sign-up", body)
}

func TestSignUpCreatesTheAccountAndASession(t *testing.T) {
	server := servertest.New(t)
	signUpToken := requestSignUpToken(server, "nina@hopline.example")

	created := servertest.Decode[openapi.Session](signUp(server, signUpToken, fields{
		"username": " @Nina_K ", "displayName": "  Nina \n K ", "country": "fi", "avatarColor": 5,
	}))

	me := servertest.Decode[openapi.Me](server.NewClient(created.Token).Get("/me"))
	assert.Equal(t, created.User, me)
	assert.Equal(t, []any{"nina_k", "Nina K", "FI", 5, "nina@hopline.example", "1990-04-01"},
		[]any{me.Username, me.DisplayName, me.Country, me.AvatarColor, *me.Email, me.BirthDate.String()})
}

func TestShareLocationDefaultsToOff(t *testing.T) {
	server := servertest.New(t)

	created := servertest.Decode[openapi.Session](signUp(server, requestSignUpToken(server, "nina@hopline.example"), nil))

	assert.False(t, created.User.ShareLocation)
}

func TestUnderAgeSignUpInLocalTimeStoresNothing(t *testing.T) {
	server := servertest.New(t)
	server.Clock.Set(time.Date(2027, time.January, 9, 20, 0, 0, 0, time.FixedZone("PST", -8*60*60)))
	signUpToken := requestSignUpToken(server, "nina@hopline.example")

	message := signUp(server, signUpToken, fields{"birthDate": "2006-01-10", "country": "US", "timeZone": "America/Los_Angeles"}).
		RequireError(http.StatusForbidden, "under_age")

	assert.Contains(t, message, "21")
	assert.Empty(t, server.FindTablesContaining("nina@hopline.example", "2006-01-10"))
}

func TestAgeCheckAppliesTheCountrysMinimumOnTheLocalDate(t *testing.T) {
	server := servertest.New(t)
	server.Clock.Set(time.Date(2027, time.January, 10, 4, 0, 0, 0, time.UTC))
	cases := []struct {
		birthDate, country, timeZone string
		expectedStatus               int
	}{
		{"2006-01-10", "US", "America/Los_Angeles", http.StatusForbidden},
		{"2006-01-09", "US", "America/Los_Angeles", http.StatusNoContent},
		{"2006-01-10", "US", "", http.StatusForbidden},
		{"2007-01-10", "JP", "Asia/Tokyo", http.StatusNoContent},
		{"2007-01-11", "JP", "Asia/Tokyo", http.StatusForbidden},
		{"2008-01-10", "KR", "Asia/Seoul", http.StatusNoContent},
		{"2008-01-11", "kr", "Asia/Seoul", http.StatusForbidden},
		{"2009-01-10", "DE", "Europe/Berlin", http.StatusNoContent},
		{"2009-01-11", "DE", "Europe/Berlin", http.StatusForbidden},
		{"2030-01-01", "DE", "Europe/Berlin", http.StatusBadRequest},
		{"0995-01-01", "DE", "Europe/Berlin", http.StatusBadRequest},
		{"1990-01-01", "ZZ", "Europe/Berlin", http.StatusBadRequest},
		{"1990-01-01", "DE", "Europe/Atlantis", http.StatusBadRequest},
	}
	for _, testCase := range cases {
		body := fields{"birthDate": testCase.birthDate, "country": testCase.country}
		if testCase.timeZone != "" {
			body["timeZone"] = testCase.timeZone
		}
		assert.Equal(t, testCase.expectedStatus, server.NewClient("").Post("/auth/age-check", body).Status, "%v", body)
	}
}

func TestTakenUsernameLeavesTheSignUpTokenUsable(t *testing.T) {
	server := servertest.New(t)
	server.SignIn("mia")
	signUpToken := requestSignUpToken(server, "nina@hopline.example")

	signUp(server, signUpToken, fields{"username": " MIA "}).RequireError(http.StatusConflict, "username_taken")

	signUp(server, signUpToken, nil).RequireSuccess()
}

func TestSignUpTokenWorksOnce(t *testing.T) {
	server := servertest.New(t)
	signUpToken := requestSignUpToken(server, "nina@hopline.example")
	signUp(server, signUpToken, nil).RequireSuccess()

	signUp(server, signUpToken, fields{"username": "other"}).RequireError(http.StatusBadRequest, "sign_up_expired")
}

func TestSignUpTokenExpires(t *testing.T) {
	server := servertest.New(t)
	signUpToken := requestSignUpToken(server, "nina@hopline.example")
	server.Clock.Advance(30 * time.Minute)

	signUp(server, signUpToken, nil).RequireError(http.StatusBadRequest, "sign_up_expired")
}

func TestTwoSignUpTokensCreateOneAccount(t *testing.T) {
	server := servertest.New(t)
	firstToken, secondToken := requestSignUpToken(server, "nina@hopline.example"), requestSignUpToken(server, "nina@hopline.example")
	signUp(server, firstToken, nil).RequireSuccess()

	signUp(server, secondToken, fields{"username": "other"}).RequireError(http.StatusConflict, "sign_up_expired")
}

func TestNameLengthsCountCharacters(t *testing.T) {
	server := servertest.New(t)
	signUpToken := requestSignUpToken(server, "nina@hopline.example")

	signUp(server, signUpToken, fields{"username": strings.Repeat("桜", 21)}).RequireError(http.StatusBadRequest, "invalid_username")
	signUp(server, signUpToken, fields{"username": "桜子"}).RequireError(http.StatusBadRequest, "invalid_username")
	signUp(server, signUpToken, fields{"displayName": strings.Repeat("桜", 41)}).RequireError(http.StatusBadRequest, "invalid_display_name")
	signUp(server, signUpToken, fields{"username": strings.Repeat("桜", 20), "displayName": strings.Repeat("桜", 40)}).RequireSuccess()
}
