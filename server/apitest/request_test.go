package apitest

import (
	"encoding/json"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"hopline/internal/servertest"
)

// operation is one operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method     string
	path       string
	parameters openapi3.Parameters
}

// loadOperations returns the operations by their operationId.
func loadOperations(t *testing.T) map[string]operation {
	spec, err := openapi3.NewLoader().LoadFromFile("../openapi.yaml")
	require.NoError(t, err)
	operations := map[string]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, item := range pathItem.Operations() {
			operations[item.OperationID] = operation{item, method, path, slices.Concat(pathItem.Parameters, item.Parameters)}
		}
	}
	return operations
}

// getBodySchema returns nil when the operation takes no body of contentType.
func (o operation) getBodySchema(contentType string) *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content[contentType] == nil {
		return nil
	}
	return o.RequestBody.Value.Content[contentType].Schema.Value
}

// request is a call of an operation, in parts that a test can change.
type request struct {
	operation  operation
	pathValues map[string]string
	query      url.Values
	header     map[string]string
	// body is decoded JSON, or a []byte that is sent as it is.
	body any
	form map[string]string
}

// buildRequest prepares s for the case and returns a well-formed request.
func buildRequest(s *scenario, target operation, testCase accessCase) request {
	query, err := url.ParseQuery(testCase.query)
	require.NoError(s.T, err)
	result := request{operation: target, query: query, header: map[string]string{}}
	if testCase.prepare != nil {
		testCase.prepare(s)
	}
	if testCase.buildBody != nil {
		result.body = testCase.buildBody(s)
	}
	if target.getBodySchema("multipart/form-data") != nil {
		result.form = buildUploadForm(s.T)
	}
	result.pathValues = s.pathValues
	return result.clone(s.T)
}

func (r request) clone(t testing.TB) request {
	content, err := json.Marshal(r.body)
	require.NoError(t, err)
	r.body = nil
	require.NoError(t, json.Unmarshal(content, &r.body))
	r.pathValues, r.query, r.header, r.form = maps.Clone(r.pathValues), maps.Clone(r.query), maps.Clone(r.header), maps.Clone(r.form)
	return r
}

func (r request) send(t testing.TB, client servertest.Client) servertest.Response {
	path := r.operation.path
	for name, value := range r.pathValues {
		path = strings.ReplaceAll(path, "{"+name+"}", url.PathEscape(value))
	}
	require.NotContains(t, path, "{", "the scenario has no value for a path parameter")
	path += "?" + r.query.Encode()
	for name, value := range r.header {
		client = client.WithHeader(name, value)
	}
	if r.form != nil {
		return sendForm(t, client, r.operation.method, path, r.form)
	}
	return client.Send(r.operation.method, path, r.body)
}
