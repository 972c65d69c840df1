// Package pages serves the HTML pages and the files that associate the server's domain with the app.
package pages

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"

	"github.com/labstack/echo/v4"

	"hopline/internal/account"
	"hopline/internal/clock"
	"hopline/internal/config"
	"hopline/internal/membership"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; frame-ancestors 'none'"

//go:embed templates static
var files embed.FS

var (
	privacyTemplate       = parseTemplate("privacy.html")
	termsTemplate         = parseTemplate("terms.html")
	contactTemplate       = parseTemplate("contact.html")
	invitationTemplate    = parseTemplate("invitation.html")
	deleteAccountTemplate = parseTemplate("delete_account.html")
	messageTemplate       = parseTemplate("message.html")
)

// Service renders the pages.
type Service struct {
	Config      config.Server
	Clock       clock.Clock
	Accounts    *account.Service
	Memberships *membership.Service
}

// site holds the settings that templates may read.
type site struct {
	ContactEmail string
	AppStoreURL  string
	PlayStoreURL string
}

type messagePage struct {
	Title string
	Text  string
}

// Register adds the routes to router.
func (s *Service) Register(router *echo.Echo) {
	router.GET("/privacy", func(c echo.Context) error { return s.renderPage(c, http.StatusOK, privacyTemplate, nil) })
	router.GET("/terms", func(c echo.Context) error { return s.renderPage(c, http.StatusOK, termsTemplate, nil) })
	router.GET("/contact", func(c echo.Context) error { return s.renderPage(c, http.StatusOK, contactTemplate, nil) })
	router.GET("/join/:joinCode", s.showInvitation)
	router.GET("/delete-account", s.showDeletionForm)
	router.POST("/delete-account", s.sendDeletionCode)
	router.POST("/delete-account/confirm", s.confirmDeletion)
	router.StaticFS("/static/", echo.MustSubFS(files, "static"))
	s.registerAssociationFiles(router)
}

func (s *Service) renderPage(c echo.Context, status int, pageTemplate *template.Template, page any) error {
	var body bytes.Buffer
	err := pageTemplate.Execute(&body, map[string]any{
		"Site": site{s.Config.ContactEmail, s.Config.AppStoreURL, s.Config.PlayStoreURL},
		"Page": page,
	})
	if err != nil {
		return fmt.Errorf("render page %s: %w", c.Path(), err)
	}
	c.Response().Header().Set(echo.HeaderContentSecurityPolicy, contentSecurityPolicy)
	// The invitation's address holds the join code, which must not reach the app stores.
	c.Response().Header().Set(echo.HeaderReferrerPolicy, "no-referrer")
	return c.HTMLBlob(status, body.Bytes())
}

func parseTemplate(name string) *template.Template {
	return template.Must(template.ParseFS(files, "templates/layout.html", "templates/"+name))
}
