//go:build services

package faulttest

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/appleauth/appletest"
	"hopline/internal/config"
	"hopline/internal/database"
	"hopline/internal/servicetest"
)

const (
	waitTimeout  = 90 * time.Second
	pollInterval = 100 * time.Millisecond
)

// binaryPath is outside the checkout, so every test also shows that the binary needs no file beside it.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "hopline-faulttest-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "hopline")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "hopline/cmd/hopline").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build the production binary: %v\n%s", err, output))
	}
	m.Run()
}

// deployment is a set of services that replicas share.
type deployment struct {
	t           *testing.T
	databaseURL string
	redis       servicetest.Redis
	s3          servicetest.S3
	smtp        *servicetest.SMTP
	apple       *appletest.Server
}

func newDeployment(t *testing.T, databaseURL string) *deployment {
	return &deployment{
		t: t, databaseURL: databaseURL,
		redis: servicetest.StartRedis(t), s3: servicetest.StartS3(t), smtp: servicetest.StartSMTP(t), apple: appletest.Start(t),
	}
}

// newCommand returns an invocation of the binary that inherits no environment variable.
func (d *deployment) newCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	command.Dir = d.t.TempDir()
	command.Env = []string{"DATABASE_URL=" + d.databaseURL, "DATABASE_MAX_CONNECTIONS=6"}
	return command
}

func (d *deployment) openDatabase() *gorm.DB {
	db, err := database.Open(config.Database{URL: d.databaseURL, MaxConnections: 2})
	require.NoError(d.t, err)
	d.t.Cleanup(func() { require.NoError(d.t, database.Close(db)) })
	return db
}

// replica is one running `hopline serve`. Its embedded client is anonymous.
type replica struct {
	client
	command *exec.Cmd
	logPath string
}

// launchReplica starts a replica without waiting for it.
func (d *deployment) launchReplica() *replica {
	ports := servicetest.ReservePorts(d.t, 2)
	baseURL := "http://127.0.0.1:" + ports[0]
	command := d.newCommand("serve")
	command.Env = append(command.Env,
		"HOST=127.0.0.1", "PORT="+ports[0], "METRICS_ADDRESS=127.0.0.1:"+ports[1], "PUBLIC_URL="+baseURL,
		"SESSION_SECRET=a-test-secret-of-at-least-32-bytes", "CONTACT_EMAIL=support@hopline.example",
		"REDIS_URL="+d.redis.URL,
		"SMTP_HOST="+d.smtp.Settings.Host, "SMTP_PORT="+strconv.Itoa(d.smtp.Settings.Port),
		"SMTP_SECURITY="+d.smtp.Settings.Security, "MAIL_FROM="+d.smtp.Settings.From,
		"S3_ENDPOINT="+d.s3.Settings.Endpoint, "S3_BUCKET="+d.s3.Settings.Bucket,
		"S3_ACCESS_KEY_ID="+d.s3.Settings.AccessKeyID, "S3_SECRET_ACCESS_KEY="+d.s3.Settings.SecretAccessKey,
		"APPLE_BASE_URL="+d.apple.Config.BaseURL, "APPLE_BUNDLE_ID="+d.apple.Config.BundleID,
		"APPLE_TEAM_ID="+d.apple.Config.TeamID, "APPLE_KEY_ID="+d.apple.Config.KeyID, "APPLE_PRIVATE_KEY="+d.apple.Config.PrivateKey,
	)
	logFile, err := os.Create(filepath.Join(d.t.TempDir(), "server.log"))
	require.NoError(d.t, err)
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(d.t, command.Start())

	server := &replica{client: client{t: d.t, baseURL: baseURL}, command: command, logPath: logFile.Name()}
	d.t.Cleanup(func() {
		server.kill()
		if d.t.Failed() {
			log := server.readLog()
			d.t.Logf("end of the log of %s:\n%s", baseURL, log[max(0, len(log)-4000):])
		}
	})
	return server
}

func (d *deployment) startReplica() *replica {
	server := d.launchReplica()
	server.waitUntilHealthy()
	return server
}

func (r *replica) waitUntilHealthy() {
	waitUntil(r.t, "the replica is healthy", func() bool { return r.get("/healthz").status == http.StatusOK })
}

func (r *replica) kill() {
	// Both calls report the kill itself as an error, or that the process had already exited.
	_ = r.command.Process.Kill()
	_ = r.command.Wait()
}

func (r *replica) readLog() string {
	log, err := os.ReadFile(r.logPath)
	require.NoError(r.t, err)
	return string(log)
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval, "timed out waiting until %s", description)
}

func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s:\n%s", command, output)
	return string(output)
}
