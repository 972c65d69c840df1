package pages_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hopline/internal/app"
	"hopline/internal/config"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func getPage(server *servertest.Server, path string) string {
	response := server.NewClient("").Get(path)
	response.RequireSuccess()
	return string(response.Body)
}

func submitForm(server *servertest.Server, path string, values url.Values) servertest.Response {
	return server.NewClient("").WithHeader("Content-Type", "application/x-www-form-urlencoded").Post(path, []byte(values.Encode()))
}

func TestPolicyPagesShowTheContactAddress(t *testing.T) {
	server := servertest.New(t)

	for _, path := range []string{"/privacy", "/terms", "/contact"} {
		assert.Contains(t, getPage(server, path), "mailto:support@hopline.example", path)
	}
}

func TestInvitationShowsTheCrawlAndNoStop(t *testing.T) {
	server := servertest.New(t)
	crawl := server.PublishCrawl(openapi.CrawlModeGolf, server.SignIn("alex"))
	server.Clock.Advance(-3 * time.Hour)

	page := getPage(server, "/join/"+strings.ToLower(*crawl.JoinCode))

	for _, expectedText := range []string{crawl.Title, "Alex", "Pub golf", "3 stops", "In 3 hours", "hopline://join/" + *crawl.JoinCode} {
		assert.Contains(t, page, expectedText)
	}
	assert.NotRegexp(t, `Kaisla|King|Atelj|w-70|Clue`, page)
}

func TestInvitationEscapesUsersText(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	alex.Patch("/me", openapi.MeUpdate{DisplayName: new(`"><b>Alex`)}).RequireSuccess()

	page := getPage(server, "/join/"+*server.PublishCrawl(openapi.CrawlModePlain, alex).JoinCode)

	assert.Contains(t, page, "&lt;b&gt;Alex")
	assert.NotContains(t, page, "<b>")
}

func TestRevokedInvitationIsAnHTMLPage(t *testing.T) {
	server := servertest.New(t)
	crawl := server.PublishCrawl(openapi.CrawlModePlain, server.SignIn("alex"))
	crawl.Organiser.Delete(crawl.GetPath("/join-code")).RequireSuccess()

	response := server.NewClient("").Get("/join/" + *crawl.JoinCode)

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, response.Header.Get("Content-Type"), "text/html")
	assert.NotContains(t, string(response.Body), crawl.Title)
}

func TestDeletionPageDeletesTheAccountOnlyWithTheEmailCode(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	submitForm(server, "/delete-account", url.Values{"email": {mia.Email}}).RequireSuccess()

	refusal := submitForm(server, "/delete-account/confirm", url.Values{"email": {mia.Email}, "code": {"wrong"}})
	assert.Contains(t, string(refusal.Body), "Check the latest email")
	mia.Get("/me").RequireSuccess()

	submitForm(server, "/delete-account/confirm", url.Values{"email": {mia.Email}, "code": {server.GetLatestCode(mia.Email)}}).RequireSuccess()
	mia.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestAssociationFilesAreAbsentWithoutTheirSettings(t *testing.T) {
	client := servertest.New(t).NewClient("")

	client.Get("/.well-known/apple-app-site-association").RequireError(http.StatusNotFound, "not_found")
	client.Get("/.well-known/assetlinks.json").RequireError(http.StatusNotFound, "not_found")
}

func TestAssociationFilesNameTheApp(t *testing.T) {
	server := servertest.New(t, func(settings *config.Server, _ *app.Dependencies) {
		settings.Apple = config.Apple{TeamID: "TEAM123456", BundleID: "app.hopline"}
		settings.AndroidPackageName, settings.AndroidCertFingerprints = "app.hopline", []string{"AB:CD"}
	})

	assert.JSONEq(t, `{"applinks": {"details": [{"appIDs": ["TEAM123456.app.hopline"], "components": [{"/": "/join/*"}]}]}}`,
		getPage(server, "/.well-known/apple-app-site-association"))
	assert.JSONEq(t, `[{"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.hopline", "sha256_cert_fingerprints": ["AB:CD"]}}]`,
		getPage(server, "/.well-known/assetlinks.json"))
}
