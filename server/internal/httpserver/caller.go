package httpserver

import (
	"context"
	"net/netip"
	"strings"

	"github.com/labstack/echo/v4"

	"hopline/internal/apperror"
	"hopline/internal/session"
)

// Authenticator returns the identity behind a session token.
type Authenticator func(ctx context.Context, token string) (session.Identity, error)

// Caller describes who sent a request. Identity is zero in a public operation.
type Caller struct {
	session.Identity
	// Address is the client's IPv4 address or IPv6 /64 network, for rate limits.
	Address string
}

type callerKey struct{}

// GetCaller returns the caller of the request that ctx belongs to.
func GetCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}

// identifyCaller authenticates before the request body is read.
func identifyCaller(operations operationIndex, authenticate Authenticator) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			caller := Caller{Address: getClientNetwork(c.RealIP())}
			if operations.needsSession(c) {
				scheme, token, _ := strings.Cut(request.Header.Get(echo.HeaderAuthorization), " ")
				if !strings.EqualFold(scheme, "Bearer") {
					return apperror.Unauthorized("unauthorized", "Sign in to continue.")
				}
				identity, err := authenticate(request.Context(), token)
				if err != nil {
					return err
				}
				caller.Identity = identity
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), callerKey{}, caller)))
			return next(c)
		}
	}
}

// getClientNetwork groups IPv6 addresses by /64, since one subscriber holds a whole such network.
func getClientNetwork(ip string) string {
	address, err := netip.ParseAddr(ip)
	if err != nil || address.Unmap().Is4() {
		return ip
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
