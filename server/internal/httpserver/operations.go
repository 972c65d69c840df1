package httpserver

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v4"

	"hopline/internal/openapi"
)

type routeKey struct {
	method string
	path   string
}

// operationIndex finds the OpenAPI operation of the route that Echo has already matched.
type operationIndex map[routeKey]*routers.Route

func loadOperations() (operationIndex, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toEchoPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[routeKey{method, toEchoPath.Replace(path)}] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return operations, nil
}

// find returns nil for a route outside the OpenAPI document, such as an HTML page.
func (o operationIndex) find(c echo.Context) *routers.Route {
	return o[routeKey{c.Request().Method, c.Path()}]
}

func (o operationIndex) isUpload(c echo.Context) bool {
	route := o.find(c)
	return route != nil && route.Operation.RequestBody != nil &&
		route.Operation.RequestBody.Value.Content[echo.MIMEMultipartForm] != nil
}

// needsSession is true unless the operation overrides the document's security with an empty list.
func (o operationIndex) needsSession(c echo.Context) bool {
	route := o.find(c)
	return route != nil && (route.Operation.Security == nil || len(*route.Operation.Security) > 0)
}
