package main

import (
	"net/http"
	"net/netip"
	"net/url"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"hopline/dev/standin"
	"hopline/internal/app"
	"hopline/internal/apperror"
)

func registerDevRoutes(server *app.App, mailbox *standin.Mailbox) {
	// The browser preview is served from another port.
	server.Router.Pre(middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOriginFunc: isLoopbackOrigin,
		ExposeHeaders:   []string{"X-Server-Time"},
		MaxAge:          3600,
	}))

	server.Router.GET("/dev/streets", newStreetsHandler(server.DB))

	routes := server.Router.Group("/dev", requireLoopback)
	routes.POST("/sessions", newSessionHandler(server))
	routes.GET("/mail", func(c echo.Context) error {
		return c.JSON(http.StatusOK, echo.Map{"items": mailbox.ListMessages(c.QueryParam("to"))})
	})
}

func isLoopbackOrigin(origin string) (bool, error) {
	originURL, err := url.Parse(origin)
	return err == nil && isLoopbackHost(originURL.Hostname()), nil
}

func isLoopbackHost(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

// requireLoopback keeps test logins and mail off the local network.
func requireLoopback(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if !isLoopbackHost(echo.ExtractIPDirect()(c.Request())) {
			return apperror.Forbidden("loopback_only", "Test logins work only on the computer that runs the server.")
		}
		return next(c)
	}
}
