//go:build services

package faulttest

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"net/mail"
	"strings"

	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

const helsinkiBarsPath = "/bars?lat=60.1699&lon=24.9384&radius=1000"

// signUp creates an account with a code that travels over SMTP.
func (d *deployment) signUp(server *replica, username string) client {
	email := username + "@hopline.example"
	server.post("/auth/email/code", fields{"email": email}).requireSuccess()
	result := decode[openapi.SignInResult](server.post("/auth/email/verify", fields{"email": email, "code": d.getLatestCode()}))
	return server.completeSignUp(result, username)
}

func (r *replica) completeSignUp(result openapi.SignInResult, username string) client {
	user := r.client
	user.token = decode[openapi.Session](r.post("/auth/sign-up", fields{
		"signUpToken": result.SignUpToken, "birthDate": "1990-04-01", "country": "FI", "username": username, "displayName": username,
	})).Token
	return user
}

func (d *deployment) getLatestCode() string {
	messages := d.smtp.ListMessages()
	require.NotEmpty(d.t, messages)
	message, err := mail.ReadMessage(strings.NewReader(messages[len(messages)-1]))
	require.NoError(d.t, err)
	return servertest.CodePattern.FindString(message.Header.Get("Subject"))
}

func (c client) listBars(barCount int) []openapi.Bar {
	bars := decode[openapi.NearbyBarList](c.get(helsinkiBarsPath)).Items
	require.GreaterOrEqual(c.t, len(bars), barCount)
	return bars[:barCount]
}

func (c client) checkIn(bar openapi.Bar) response {
	return c.post("/check-ins", openapi.CheckInInput{BarID: &bar.ID, Lat: bar.Lat, Lon: bar.Lon, AccuracyM: 10})
}

func (c client) getPointsTotal() int {
	return decode[openapi.Me](c.get("/me")).PointsTotal
}

func (c client) publishCrawl(mode openapi.CrawlMode, bars []openapi.Bar, teams ...openapi.TeamInput) openapi.Crawl {
	input := openapi.CrawlInput{Title: "Saturday", Mode: mode}
	if len(teams) > 0 {
		input.Teams = &teams
	}
	for _, bar := range bars {
		input.Stops = append(input.Stops, openapi.StopInput{BarID: bar.ID})
	}
	draft := decode[openapi.Crawl](c.post("/crawls", input))
	return decode[openapi.Crawl](c.post(getCrawlPath(draft)+"/publish", nil))
}

func (c client) startPlainCrawl() openapi.Crawl {
	crawl := c.publishCrawl(openapi.CrawlModePlain, c.listBars(2))
	return decode[openapi.Crawl](c.post(getCrawlPath(crawl)+"/start", nil))
}

func (c client) uploadPhoto(crawl openapi.Crawl) response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(c.t, err)
	_, err = file.Write(servertest.NewJPEG(c.t, 64, 48))
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.send(http.MethodPost, getCrawlPath(crawl)+"/photos", form.FormDataContentType(), body.Bytes())
}

func getCrawlPath(crawl openapi.Crawl) string {
	return "/crawls/" + crawl.ID.String()
}
