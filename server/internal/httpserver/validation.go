package httpserver

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"

	"hopline/internal/apperror"
)

// Times outside these years are refused, because arithmetic on them can leave the range that JSON can encode.
const (
	minYear = 1970
	maxYear = 2999
)

var (
	errYearOutOfRange = fmt.Errorf("expected a year from %d to %d", minYear, maxYear)

	schemaOptions = []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime)),
	}
)

func validateDateTime(value string) error {
	instant, err := time.Parse(time.RFC3339, value)
	if err == nil && (instant.Year() < minYear || instant.Year() > maxYear) {
		return errYearOutOfRange
	}
	return err
}

// validateRequests checks parameters and JSON bodies against openapi.yaml. Upload handlers stream
// and check their own multipart body.
func validateRequests(operations operationIndex) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			route := operations.find(c)
			if route == nil {
				return next(c)
			}
			pathParameters := make(map[string]string, len(c.ParamNames()))
			for _, name := range c.ParamNames() {
				pathParameters[name] = c.Param(name)
			}
			// identifyCaller has checked the session. The validator's own check would buffer the body.
			operation := *route.Operation
			operation.Security = &openapi3.SecurityRequirements{}
			authenticatedRoute := *route
			authenticatedRoute.Operation = &operation

			err := openapi3filter.ValidateRequest(c.Request().Context(), &openapi3filter.RequestValidationInput{
				Request:    c.Request(),
				PathParams: pathParameters,
				Route:      &authenticatedRoute,
				Options: &openapi3filter.Options{
					ExcludeRequestBody:      operations.isUpload(c),
					SkipSettingDefaults:     true,
					SchemaValidationOptions: schemaOptions,
					// The handler binds the validated value. A second decode would match names in any letter case.
					KeepValidatedValue: true,
				},
			})
			if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
				return echo.ErrStatusRequestEntityTooLarge
			}
			if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
				return apperror.Invalid("invalid_request", describeRequestError(requestError))
			}
			if err != nil {
				return err
			}
			return next(c)
		}
	}
}

// describeRequestError names the field and the rule that it breaks, without repeating its value.
func describeRequestError(requestError *openapi3filter.RequestError) string {
	field, reason := "the request body", requestError.Reason
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](requestError); ok {
		reason = schemaError.Reason
		if errors.Is(schemaError, errYearOutOfRange) {
			reason = errYearOutOfRange.Error()
		} else if schemaError.SchemaField == "format" {
			reason = "expected the format " + schemaError.Schema.Format
		}
		if path := schemaError.JSONPointer(); requestError.Parameter == nil && len(path) > 0 {
			field = strings.Join(path, ".")
		}
	} else if errors.Is(requestError, openapi3filter.ErrInvalidRequired) {
		reason = "a value is required"
	} else if reason == "" || requestError.Err != nil {
		reason = "the value could not be read"
	}
	return fmt.Sprintf("Check %s: %s.", field, reason)
}
