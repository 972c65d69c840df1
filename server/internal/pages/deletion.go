package pages

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"

	"hopline/internal/httpserver"
	"hopline/internal/openapi"
)

type deletionPage struct {
	Email      string
	IsCodeSent bool
	Error      string
}

func (s *Service) showDeletionForm(c echo.Context) error {
	return s.renderPage(c, http.StatusOK, deleteAccountTemplate, deletionPage{})
}

func (s *Service) sendDeletionCode(c echo.Context) error {
	ctx := c.Request().Context()
	email := c.FormValue("email")
	if err := s.Accounts.RequestEmailCode(ctx, email, httpserver.GetCaller(ctx).Address); err != nil {
		return s.renderDeletionError(c, deletionPage{Email: email}, err)
	}
	return s.renderPage(c, http.StatusOK, deleteAccountTemplate, deletionPage{Email: email, IsCodeSent: true})
}

func (s *Service) confirmDeletion(c echo.Context) error {
	ctx := c.Request().Context()
	input := openapi.EmailVerificationInput{Email: c.FormValue("email"), Code: c.FormValue("code")}
	if err := s.Accounts.DeleteByEmailCode(ctx, input, httpserver.GetCaller(ctx).Address); err != nil {
		return s.renderDeletionError(c, deletionPage{Email: input.Email, IsCodeSent: true}, err)
	}
	return s.renderPage(c, http.StatusOK, messageTemplate, messagePage{
		"Your account is deleted", "Your profile and everything in it have been removed, and you're signed out on every phone.",
	})
}

// renderDeletionError shows the form again, and returns err so that the request log records it.
func (s *Service) renderDeletionError(c echo.Context, page deletionPage, err error) error {
	status, refusal := httpserver.MapError(err)
	page.Error = refusal.Message
	return errors.Join(err, s.renderPage(c, status, deleteAccountTemplate, page))
}
