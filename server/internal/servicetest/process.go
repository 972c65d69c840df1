// Package servicetest starts real Redis, S3 and SMTP servers on loopback, for tests.
package servicetest

import (
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	startTimeout = 90 * time.Second
	pollInterval = 100 * time.Millisecond
)

// Process is a server program that a test can stop and start again. It is stopped when the test ends.
type Process struct {
	t         testing.TB
	program   string
	arguments []string
	isReady   func() bool
	command   *exec.Cmd
}

// StartProcess runs program from the PATH and waits until isReady holds.
func StartProcess(t testing.TB, isReady func() bool, program string, arguments ...string) *Process {
	t.Helper()
	process := &Process{t: t, program: program, arguments: arguments, isReady: isReady}
	t.Cleanup(process.Stop)
	process.Start()
	return process
}

// Start runs the program and waits until it is ready.
func (p *Process) Start() {
	p.t.Helper()
	command := exec.Command(p.program, p.arguments...)
	require.NoError(p.t, command.Start(), "this test needs %s on the PATH", p.program)
	p.command = command
	require.Eventually(p.t, p.isReady, startTimeout, pollInterval, "%s did not become ready", p.program)
}

// Stop kills the program, if it is running.
func (p *Process) Stop() {
	if p.command == nil {
		return
	}
	// Both calls report the kill itself as an error, or that the program had already exited.
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
	p.command = nil
}
