// Package httpserver holds the HTTP concerns that every route shares: logging, limits,
// authentication, request validation, error replies and shutdown.
package httpserver

import (
	"log/slog"
	"net"
	"net/netip"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"hopline/internal/clock"
)

const (
	requestTimeout = 15 * time.Second
	// transferTimeout includes the time in which the phone sends or receives a photo.
	transferTimeout = 2 * time.Minute
	maxBodySize     = "128KiB"
	// maxUploadSize leaves room for the multipart fields around a 10 MiB file.
	maxUploadSize = "11MiB"
	// minCompressedBytes leaves a reply that fits one packet, such as an unchanged poll, uncompressed.
	minCompressedBytes = 1400
)

// Options configures NewRouter.
type Options struct {
	Clock          clock.Clock
	Logger         *slog.Logger
	Metrics        *Metrics
	TrustedProxies []netip.Prefix
	Authenticate   Authenticator
}

// NewRouter returns an Echo instance with the shared middleware and no routes.
func NewRouter(options Options) (*echo.Echo, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	isNotUpload := func(c echo.Context) bool { return !operations.isUpload(c) }
	isTransfer := func(c echo.Context) bool { return operations.isUpload(c) || isMediaRequest(c) }

	router := echo.New()
	router.HTTPErrorHandler = writeError
	router.IPExtractor = newIPExtractor(options.TrustedProxies)
	router.Use(
		setResponseHeaders(options.Clock),
		recordRequests(options.Logger, options.Metrics),
		middleware.RecoverWithConfig(middleware.RecoverConfig{DisableErrorHandler: true, DisableStackAll: true}),
		middleware.BodyLimitWithConfig(middleware.BodyLimitConfig{Limit: maxBodySize, Skipper: operations.isUpload}),
		middleware.BodyLimitWithConfig(middleware.BodyLimitConfig{Limit: maxUploadSize, Skipper: isNotUpload}),
		limitDuration(isTransfer),
		middleware.GzipWithConfig(middleware.GzipConfig{Level: 1, MinLength: minCompressedBytes, Skipper: isMediaRequest}),
		identifyCaller(operations, options.Authenticate),
		validateRequests(operations),
	)
	return router, nil
}

func limitDuration(isTransfer func(echo.Context) bool) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		handleTransfer := middleware.ContextTimeout(transferTimeout)(next)
		handleRequest := middleware.ContextTimeout(requestTimeout)(next)
		return func(c echo.Context) error {
			if isTransfer(c) {
				return handleTransfer(c)
			}
			return handleRequest(c)
		}
	}
}

func isMediaRequest(c echo.Context) bool {
	return strings.HasPrefix(c.Path(), "/media/")
}

// newIPExtractor believes X-Forwarded-For only as far as it was written by trustedProxies.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func setResponseHeaders(serverClock clock.Clock) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			header := c.Response().Header()
			header.Set(echo.HeaderXRequestID, uuid.NewString())
			header.Set(echo.HeaderXContentTypeOptions, "nosniff")
			header.Set(echo.HeaderCacheControl, "no-store")
			c.Response().Before(func() {
				header.Set("X-Server-Time", strconv.FormatInt(serverClock.Now().UnixMilli(), 10))
			})
			return next(c)
		}
	}
}

// recordRequests logs the route pattern, never the URL, which can hold coordinates or a join code.
func recordRequests(logger *slog.Logger, metrics *Metrics) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogError:     true,
		LogLatency:   true,
		LogMethod:    true,
		LogRoutePath: true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			status := c.Response().Status
			metrics.observeRequest(values.Method, values.RoutePath, status, values.Latency)
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("request_id", c.Response().Header().Get(echo.HeaderXRequestID)),
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", status),
				slog.Float64("duration_ms", float64(values.Latency.Microseconds())/1000),
			}
			if status >= 500 {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}
