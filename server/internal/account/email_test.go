package account_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func sendCodeRequest(server *servertest.Server, email string) servertest.Response {
	return server.NewClient("").Post("/auth/email/code", openapi.EmailCodeInput{Email: email})
}

func verifyCode(server *servertest.Server, email, code string) servertest.Response {
	return server.NewClient("").Post("/auth/email/verify", openapi.EmailVerificationInput{Email: email, Code: code})
}

func requestCode(server *servertest.Server, email string) string {
	sendCodeRequest(server, email).RequireSuccess()
	return server.GetLatestCode(email)
}

func TestEmailCodeSignsInAnExistingAccount(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")

	result := servertest.Decode[openapi.SignInResult](verifyCode(server, mia.Email, requestCode(server, mia.Email)))

	assert.Nil(t, result.SignUpToken)
	assert.Equal(t, mia.ID, servertest.Decode[openapi.Me](server.NewClient(*result.Token).Get("/me")).ID)
}

func TestEmailAndCodeIgnoreCaseAndSpaces(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	sendCodeRequest(server, "  MIA@Hopline.example ").RequireSuccess()
	code := server.GetLatestCode(mia.Email)

	result := servertest.Decode[openapi.SignInResult](verifyCode(server, "Mia@hopline.EXAMPLE", code[:3]+" "+code[3:]+"\n"))

	assert.Equal(t, mia.ID, result.User.ID)
}

func TestCodeRequestDoesNotRevealAnAccount(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")

	known, unknown := sendCodeRequest(server, mia.Email), sendCodeRequest(server, "nobody@hopline.example")

	assert.Equal(t, http.StatusNoContent, known.Status)
	assert.Equal(t, http.StatusNoContent, unknown.Status)
	assert.Equal(t, verifyCode(server, mia.Email, "x").Body, verifyCode(server, "nobody@hopline.example", "x").Body)
}

func TestCodeIsStoredOnlyAsAHash(t *testing.T) {
	server := servertest.New(t)
	code := requestCode(server, "new@hopline.example")

	var row model.EmailCode
	require.NoError(t, server.DB.Take(&row).Error)

	assert.Len(t, row.CodeHash, 32)
	assert.NotContains(t, string(row.CodeHash), code)
}

func TestCodeLivesTenMinutes(t *testing.T) {
	server := servertest.New(t)
	firstCode, secondCode := requestCode(server, "first@hopline.example"), requestCode(server, "second@hopline.example")

	server.Clock.Advance(10*time.Minute - time.Second)
	verifyCode(server, "first@hopline.example", firstCode).RequireSuccess()
	server.Clock.Advance(time.Second)
	verifyCode(server, "second@hopline.example", secondCode).RequireError(http.StatusBadRequest, "code_expired")
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	server := servertest.New(t)
	code := requestCode(server, "new@hopline.example")

	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 4 {
		group.Go(func() {
			if verifyCode(server, "new@hopline.example", code).IsSuccess() {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	server := servertest.New(t)
	code := requestCode(server, "new@hopline.example")
	for range 4 {
		verifyCode(server, "new@hopline.example", "wrong").RequireError(http.StatusBadRequest, "wrong_code")
	}

	verifyCode(server, "new@hopline.example", code).RequireSuccess()
}

func TestCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	server := servertest.New(t)
	code := requestCode(server, "new@hopline.example")
	for range 5 {
		assert.Equal(t, http.StatusBadRequest, verifyCode(server, "new@hopline.example", "wrong").Status)
	}

	verifyCode(server, "new@hopline.example", code).RequireError(http.StatusBadRequest, "code_expired")
}

func TestNewCodeRestoresTheAttempts(t *testing.T) {
	server := servertest.New(t)
	requestCode(server, "new@hopline.example")
	for range 5 {
		verifyCode(server, "new@hopline.example", "wrong")
	}

	verifyCode(server, "new@hopline.example", requestCode(server, "new@hopline.example")).RequireSuccess()
}

func TestCodeRequestsAreLimitedPerAddress(t *testing.T) {
	server := servertest.New(t)
	for range 5 {
		requestCode(server, "new@hopline.example")
	}

	sendCodeRequest(server, "NEW@hopline.example").RequireError(http.StatusTooManyRequests, "rate_limited")
	sendCodeRequest(server, "other@hopline.example").RequireSuccess()
	server.Clock.Advance(time.Hour)
	sendCodeRequest(server, "new@hopline.example").RequireSuccess()
}

func TestCodeRequestsAreLimitedPerClient(t *testing.T) {
	server := servertest.New(t)
	for index := range 60 {
		requestCode(server, fmt.Sprintf("guest%d@hopline.example", index))
	}

	sendCodeRequest(server, "other@hopline.example").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestMalformedAddressIsRefused(t *testing.T) {
	server := servertest.New(t)
	addresses := []string{
		"mia", "mia@", "mia@localhost", "Mia <mia@hopline.example>", "a@hopline.example, b@hopline.example",
		"mia@hopline.example\r\nBcc: other@hopline.example",
	}
	for _, address := range addresses {
		sendCodeRequest(server, address).RequireError(http.StatusBadRequest, "invalid_email")
	}
}

func TestJobDeletesExpiredCodesAndSignUps(t *testing.T) {
	server := servertest.New(t)
	requestCode(server, "first@hopline.example")
	requestSignUpToken(server, "second@hopline.example")
	server.Clock.Advance(30 * time.Minute)
	requestCode(server, "third@hopline.example")

	server.RunJobs()

	assert.Equal(t, 1, server.CountRows("email_codes"))
	assert.Equal(t, 0, server.CountRows("pending_sign_ups"))
}
