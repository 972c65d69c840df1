package servertest

import (
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"hopline/internal/openapi"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// validateResponse checks the JSON reply of an operation against its schema.
func validateResponse(request *http.Request, response Response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	isPlainJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") &&
		response.Header.Get("Content-Encoding") == ""
	if route == nil || !isPlainJSON {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
