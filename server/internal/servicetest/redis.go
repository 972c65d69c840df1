package servicetest

import "testing"

// Redis is a running redis-server that keeps nothing across a restart.
type Redis struct {
	*Process
	URL string
}

// StartRedis runs redis-server on a free port.
func StartRedis(t testing.TB) Redis {
	t.Helper()
	port := ReservePorts(t, 1)[0]
	process := StartProcess(t, func() bool { return IsListening(port) },
		"redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", t.TempDir())
	return Redis{Process: process, URL: "redis://127.0.0.1:" + port}
}
