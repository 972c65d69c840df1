//go:build services

package faulttest

import (
	"errors"
	"io/fs"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/appleauth/appletest"
	"hopline/internal/objectstore"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// requireCoreFeatures plans and starts a crawl, checks in and reads the feed.
func requireCoreFeatures(user client) openapi.Crawl {
	user.get("/healthz").requireSuccess()
	crawl := user.startPlainCrawl()
	user.checkIn(*crawl.Stops[0].Bar).requireSuccess()
	require.NotEmpty(user.t, decode[openapi.Feed](user.get("/feed")).Items)
	return crawl
}

func (d *deployment) isObjectDeleted(key string) bool {
	content, err := objectstore.NewS3Store(d.s3.Settings).Get(d.t.Context(), key)
	if err == nil {
		assert.NoError(d.t, content.Close())
	}
	return errors.Is(err, fs.ErrNotExist)
}

func (d *deployment) signInWithApple(server *replica) response {
	token := d.apple.SignToken(d.t, d.apple.NewClaims("001", time.Now()))
	return server.post("/auth/apple", openapi.AppleSignInInput{IdentityToken: token, Nonce: appletest.Nonce, AuthorizationCode: new("code1")})
}

func TestRedisOutageOnlyDelaysBackgroundWork(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, servertest.NewDatabaseURL(t))
	server := d.startReplica()
	d.redis.Stop()

	alex := d.signUp(server, "alex")
	photo := decode[openapi.Photo](alex.uploadPhoto(requireCoreFeatures(alex)))
	alex.delete("/photos/" + photo.ID.String()).requireSuccess()
	require.False(t, d.isObjectDeleted(photo.StorageKey))

	d.redis.Start()
	waitUntil(t, "the photo's object is deleted", func() bool { return d.isObjectDeleted(photo.StorageKey) })
}

func TestS3OutageFailsOnlyPhotos(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, servertest.NewDatabaseURL(t))
	server := d.startReplica()
	alex, mia := d.signUp(server, "alex"), d.signUp(server, "mia")
	miasPhoto := decode[openapi.Photo](mia.uploadPhoto(mia.startPlainCrawl()))
	d.s3.Stop()

	crawl := requireCoreFeatures(alex)
	alex.uploadPhoto(crawl).requireError(http.StatusServiceUnavailable, "photos_unavailable")
	mia.delete("/me").requireSuccess()

	d.s3.Start()
	alex.uploadPhoto(crawl).requireSuccess()
	waitUntil(t, "the deleted account's object is deleted", func() bool { return d.isObjectDeleted(miasPhoto.StorageKey) })
}

func TestSMTPOutageFailsOnlyNewEmailCodes(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, servertest.NewDatabaseURL(t))
	server := d.startReplica()
	server.post("/auth/email/code", fields{"email": "alex@hopline.example"}).requireSuccess()
	earlierCode := d.getLatestCode()
	d.smtp.Stop()

	server.post("/auth/email/code", fields{"email": "alex@hopline.example"}).requireError(http.StatusServiceUnavailable, "mail_unavailable")
	result := decode[openapi.SignInResult](server.post("/auth/email/verify", fields{"email": "alex@hopline.example", "code": earlierCode}))
	requireCoreFeatures(server.completeSignUp(result, "alex"))

	d.smtp.Start()
	d.signUp(server, "mia").get("/me").requireSuccess()
}

func TestAppleOutageFailsOnlyAppleSignIn(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, servertest.NewDatabaseURL(t))
	d.apple.IsDown.Store(true)
	server := d.startReplica()

	d.signInWithApple(server).requireError(http.StatusServiceUnavailable, "apple_unavailable")
	requireCoreFeatures(d.signUp(server, "alex"))

	d.apple.IsDown.Store(false)
	server.completeSignUp(decode[openapi.SignInResult](d.signInWithApple(server)), "mia").delete("/me").requireSuccess()
	waitUntil(t, "the Apple token is revoked", func() bool { return len(d.apple.ListRevokedTokens()) > 0 })
}
