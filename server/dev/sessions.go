package main

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"hopline/dev/testlogin"
	"hopline/internal/app"
	"hopline/internal/openapi"
)

// newSessionHandler signs in as any username, and creates the account when it is new.
func newSessionHandler(server *app.App) echo.HandlerFunc {
	return func(c echo.Context) error {
		var input struct {
			Username string `json:"username"`
		}
		if err := c.Bind(&input); err != nil {
			return err
		}
		ctx := c.Request().Context()
		user, err := testlogin.FindOrCreateUser(server.DB.WithContext(ctx), input.Username, server.Clock.Now())
		if err != nil {
			return err
		}
		token, err := server.Sessions.Create(ctx, user.ID)
		if err != nil {
			return err
		}
		return c.JSON(http.StatusOK, openapi.Session{Token: token, User: server.API.Accounts.BuildMe(user)})
	}
}
