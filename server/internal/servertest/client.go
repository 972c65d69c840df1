package servertest

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
)

// Client sends requests to a Server in process. It is safe for concurrent use, and checks each
// reply against openapi.yaml.
type Client struct {
	server *Server
	header http.Header
}

// NewClient returns a client with a session token, or an anonymous one when token is empty.
func (s *Server) NewClient(token string) Client {
	client := Client{server: s, header: http.Header{"Content-Type": {"application/json"}}}
	if token != "" {
		client.header.Set("Authorization", "Bearer "+token)
	}
	return client
}

// WithHeader returns a copy of the client that also sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithIdempotencyKey returns a copy of the client that sends an Idempotency-Key.
func (c Client) WithIdempotencyKey(key string) Client {
	return c.WithHeader("Idempotency-Key", key)
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as it is when it is a []byte, as JSON otherwise, and no body when it is nil.
func (c Client) Send(method, path string, body any) Response {
	t := c.server.T
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		assert.NoError(t, err)
	}
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(content))
	maps.Copy(request.Header, c.header)
	recorder := httptest.NewRecorder()
	c.server.Router.ServeHTTP(recorder, request)

	response := Response{t: t, Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	assert.NoError(t, validateResponse(request, response), "%s %s: the reply breaks openapi.yaml", method, path)
	return response
}

// Response is a complete HTTP reply.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// IsSuccess reports whether the status is 2xx.
func (r Response) IsSuccess() bool {
	return r.Status >= 200 && r.Status < 300
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.True(r.t, r.IsSuccess(), "status %d: %s", r.Status, r.Body)
}

// RequireError fails the test unless the reply is an error with status and code, and returns its message.
func (r Response) RequireError(status int, code string) string {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	var body openapi.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, body.Code, "message: %s", body.Message)
	return body.Message
}

// Decode requires a successful response and returns its JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
