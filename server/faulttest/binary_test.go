//go:build services

package faulttest

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/servertest"
	"hopline/internal/servicetest"
)

const oneBarExtract = `<osm version="0.6">
	<node id="9000000001" lat="61.4978" lon="23.7610"><tag k="amenity" v="pub"/><tag k="name" v="Imported Arms"/></node>
</osm>`

func TestBinaryOutsideTheCheckoutMigratesImportsAndServes(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, startCluster(t).createDatabase("hopline"))
	extractPath := filepath.Join(t.TempDir(), "tampere.osm")
	require.NoError(t, os.WriteFile(extractPath, []byte(oneBarExtract), 0o600))

	runCommand(t, d.newCommand("migrate"))
	runCommand(t, d.newCommand("import-osm", extractPath))
	server := d.startReplica()

	bars := decode[openapi.NearbyBarList](d.signUp(server, "alex").get("/bars?lat=61.4978&lon=23.7610&radius=500")).Items
	require.Len(t, bars, 1)
	assert.Equal(t, []string{"Imported Arms", "Europe/Helsinki"}, []string{bars[0].Name, bars[0].TimeZone})
	server.get("/privacy").requireSuccess()
	server.get("/static/pages.css").requireSuccess()
	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	assert.NoError(t, server.command.Wait())
}

func TestOperatorListsAndResolvesAReport(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, servertest.NewDatabaseURL(t))
	alex := d.signUp(d.startReplica(), "alex")
	bar := alex.listBars(1)[0]
	alex.post("/reports", fields{"targetKind": "bar", "targetId": bar.ID, "reason": "closed", "details": "Gone\x1b[2J"}).requireSuccess()

	listing := runCommand(t, d.newCommand("list-reports"))
	runCommand(t, d.newCommand("resolve-report", strings.Fields(listing)[0], "--action", "remove"))

	assert.Contains(t, listing, bar.Name)
	assert.Contains(t, listing, `"Gone\x1b[2J"`)
	assert.Equal(t, "Open reports: 0\n", runCommand(t, d.newCommand("list-reports")))
	assert.NotEqual(t, bar.ID, alex.listBars(1)[0].ID)
}

func TestLogHoldsNoTokenCodeEmailOrCoordinate(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, servertest.NewDatabaseURL(t))
	server := d.startReplica()
	alex := d.signUp(server, "alex")
	crawl := requireCoreFeatures(alex)
	server.get("/join/" + *crawl.JoinCode).requireSuccess()
	server.post("/auth/email/code", fields{"email": servicetest.RejectedRecipient}).requireError(http.StatusServiceUnavailable, "mail_unavailable")

	log := server.readLog()

	require.Contains(t, log, "/check-ins")
	for _, secret := range []string{alex.token, `"` + d.getLatestCode(), "alex@", servicetest.RejectedRecipient, *crawl.JoinCode, "60.1699"} {
		assert.NotContains(t, log, secret)
	}
}
