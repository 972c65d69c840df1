package pages

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"

	"hopline/internal/httpserver"
	"hopline/internal/joincode"
	"hopline/internal/openapi"
)

var modeLabels = map[openapi.CrawlMode]string{
	openapi.CrawlModePlain: "Bar crawl",
	openapi.CrawlModeRace:  "Race",
	openapi.CrawlModeGolf:  "Pub golf",
}

type invitationPage struct {
	Crawl      openapi.JoinPreview
	JoinCode   string
	ModeLabel  string
	StartLabel string
}

func (s *Service) showInvitation(c echo.Context) error {
	ctx := c.Request().Context()
	joinCode := c.Param("joinCode")
	preview, err := s.Memberships.PreviewAnonymously(ctx, joinCode, httpserver.GetCaller(ctx).Address)
	if err != nil {
		status, refusal := httpserver.MapError(err)
		return errors.Join(err, s.renderPage(c, status, messageTemplate, messagePage{"This invitation didn't open", refusal.Message}))
	}
	return s.renderPage(c, http.StatusOK, invitationTemplate, invitationPage{
		Crawl:      preview,
		JoinCode:   joincode.Normalize(joinCode),
		ModeLabel:  modeLabels[preview.Mode],
		StartLabel: formatStart(preview, s.Clock.Now()),
	})
}

// formatStart uses a relative time, because the server does not know the reader's time zone.
func formatStart(preview openapi.JoinPreview, now time.Time) string {
	remaining := preview.StartAt.Sub(now)
	switch {
	case preview.State == openapi.CrawlStateLive:
		return "Live now"
	case remaining < 2*time.Minute:
		return "Starting soon"
	case remaining < 2*time.Hour:
		return fmt.Sprintf("In %.0f minutes", remaining.Minutes())
	case remaining < 48*time.Hour:
		return fmt.Sprintf("In %.0f hours", remaining.Hours())
	default:
		return fmt.Sprintf("In %.0f days", remaining.Hours()/24)
	}
}
