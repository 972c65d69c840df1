//go:build services

package faulttest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
)

type fields = map[string]any

var httpClient = &http.Client{Timeout: 30 * time.Second}

// client sends requests to one replica over TCP.
type client struct {
	t              *testing.T
	baseURL        string
	token          string
	idempotencyKey string
}

// response has status 0, and the transport error as its body, when no complete reply arrived.
type response struct {
	t      *testing.T
	status int
	body   []byte
}

func (c client) withReplica(server *replica) client {
	c.baseURL = server.baseURL
	return c
}

func (c client) withIdempotencyKey(key string) client {
	c.idempotencyKey = key
	return c
}

func (c client) get(path string) response {
	return c.send(http.MethodGet, path, "", nil)
}

func (c client) delete(path string) response {
	return c.send(http.MethodDelete, path, "", nil)
}

func (c client) post(path string, body any) response {
	if body == nil {
		return c.send(http.MethodPost, path, "", nil)
	}
	content, err := json.Marshal(body)
	assert.NoError(c.t, err)
	return c.send(http.MethodPost, path, "application/json", content)
}

func (c client) send(method, path, contentType string, content []byte) response {
	request, err := http.NewRequest(method, c.baseURL+path, bytes.NewReader(content))
	if err != nil {
		return response{t: c.t, body: []byte(err.Error())}
	}
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.token)
	if c.idempotencyKey != "" {
		request.Header.Set("Idempotency-Key", c.idempotencyKey)
	}
	reply, err := httpClient.Do(request)
	if err != nil {
		return response{t: c.t, body: []byte(err.Error())}
	}
	defer reply.Body.Close()
	body, err := io.ReadAll(reply.Body)
	if err != nil {
		return response{t: c.t, body: []byte(err.Error())}
	}
	return response{t: c.t, status: reply.StatusCode, body: body}
}

func (r response) isSuccess() bool {
	return r.status >= 200 && r.status < 300
}

func (r response) requireSuccess() {
	r.t.Helper()
	require.True(r.t, r.isSuccess(), "status %d: %s", r.status, r.body)
}

func (r response) requireError(status int, code string) {
	r.t.Helper()
	require.Equal(r.t, status, r.status, "body: %s", r.body)
	var body openapi.Error
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	require.Equal(r.t, code, body.Code)
	require.NotEmpty(r.t, body.Message)
}

func decode[T any](r response) T {
	r.t.Helper()
	r.requireSuccess()
	var body T
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	return body
}
