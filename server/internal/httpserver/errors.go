package httpserver

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/labstack/echo/v4"

	"hopline/internal/apperror"
	"hopline/internal/database"
	"hopline/internal/openapi"
)

// statusClientClosedRequest keeps a request that the client abandoned out of the 5xx metrics.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:      http.StatusBadRequest,
	apperror.KindUnauthorized: http.StatusUnauthorized,
	apperror.KindForbidden:    http.StatusForbidden,
	apperror.KindNotFound:     http.StatusNotFound,
	apperror.KindConflict:     http.StatusConflict,
	apperror.KindTooLarge:     http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:  http.StatusTooManyRequests,
	apperror.KindUnavailable:  http.StatusServiceUnavailable,
}

func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, body := MapError(err)
	if errors.Is(err, context.Canceled) {
		status = statusClientClosedRequest
	}
	// A failed write means that the client has gone, so nobody is left to tell.
	_ = c.JSON(status, body)
}

// MapError is the only mapping from errors to HTTP replies.
func MapError(err error) (int, openapi.Error) {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[appError.Kind], openapi.Error{Code: appError.Code, Message: appError.Message}
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok && httpError.Code < http.StatusInternalServerError {
		return httpError.Code, describeHTTPError(httpError)
	}
	switch {
	case errors.Is(err, http.ErrNotMultipart), errors.Is(err, http.ErrMissingBoundary):
		return http.StatusBadRequest, openapi.Error{Code: "invalid_request", Message: "Send the file as multipart/form-data."}
	case database.IsInvalidText(err):
		return http.StatusBadRequest, openapi.Error{Code: "invalid_text", Message: "The text contains a character that can't be saved."}
	case database.IsForeignKeyViolation(err):
		return http.StatusConflict, openapi.Error{Code: "deleted", Message: "That was deleted a moment ago."}
	case database.IsTransient(err), errors.Is(err, context.DeadlineExceeded):
		return http.StatusServiceUnavailable, openapi.Error{Code: "unavailable", Message: "Hopline is busy right now. Try again in a moment."}
	}
	return http.StatusInternalServerError, openapi.Error{Code: "internal", Message: "Something went wrong on our side. Try again."}
}

func describeHTTPError(httpError *echo.HTTPError) openapi.Error {
	switch httpError.Code {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return openapi.Error{Code: "not_found", Message: "There is nothing at this address."}
	case http.StatusRequestEntityTooLarge:
		return openapi.Error{Code: "too_large", Message: "That is too large. A photo can be up to 10 MB, anything else 128 KB."}
	}
	return openapi.Error{Code: "invalid_request", Message: fmt.Sprint(httpError.Message)}
}
