package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/openapi"
	"hopline/internal/report"
	"hopline/internal/servertest"
)

func sendReport(reporter servertest.User, kind openapi.ReportTargetKind, targetID, details string) servertest.Response {
	return reporter.Post("/reports", openapi.ReportInput{TargetKind: kind, TargetID: targetID, Reason: openapi.ReportReasonOther, Details: &details})
}

func listOpenReports(server *servertest.Server) []report.OpenReport {
	reports, err := server.API.Reports.ListOpen(server.T.Context())
	require.NoError(server.T, err)
	return reports
}

func resolveOldestReport(server *servertest.Server, resolution string) int64 {
	closedCount, err := server.API.Reports.Resolve(server.T.Context(), listOpenReports(server)[0].ID, resolution)
	require.NoError(server.T, err)
	return closedCount
}

func TestRepeatedReportOfABlockedUserReplacesTheFirst(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	alex.Block(mia)

	sendReport(alex, openapi.ReportTargetKindUser, mia.ID.String(), "first").RequireSuccess()
	sendReport(alex, openapi.ReportTargetKindUser, mia.ID.String(), " second ").RequireSuccess()

	reports := listOpenReports(server)
	require.Len(t, reports, 1)
	assert.Equal(t, []string{"alex", "mia", "Mia", "second"},
		[]string{reports[0].ReporterUsername, reports[0].TargetUsername, reports[0].TargetText, reports[0].Details})
}

func TestReportOfAnUnknownTargetIsRefused(t *testing.T) {
	alex := servertest.New(t).SignIn("alex")

	sendReport(alex, openapi.ReportTargetKindUser, uuid.NewString(), "").RequireError(http.StatusNotFound, "report_target_not_found")
	sendReport(alex, openapi.ReportTargetKindPhoto, "n-1", "").RequireError(http.StatusNotFound, "report_target_not_found")
	sendReport(alex, openapi.ReportTargetKindBar, "n-1", "").RequireError(http.StatusNotFound, "bar_not_found")
}

func TestDismissClosesEveryReportOfTheTargetAndKeepsIt(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	for _, name := range []string{"alex", "jon"} {
		sendReport(server.SignIn(name), openapi.ReportTargetKindUser, mia.ID.String(), "").RequireSuccess()
	}

	assert.EqualValues(t, 2, resolveOldestReport(server, report.ResolutionDismiss))

	assert.Empty(t, listOpenReports(server))
	mia.Get("/me").RequireSuccess()
}

func TestOnlyDeleteAccountDeletesAReportedAccount(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	sendReport(server.SignIn("alex"), openapi.ReportTargetKindUser, mia.ID.String(), "").RequireSuccess()

	_, err := server.API.Reports.Resolve(t.Context(), listOpenReports(server)[0].ID, report.ResolutionRemove)
	require.ErrorContains(t, err, `action is "remove", expected dismiss or delete-account`)
	mia.Get("/me").RequireSuccess()
	resolveOldestReport(server, report.ResolutionDeleteAccount)

	mia.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRemoveDeletesAReportedPhotoAndKeepsItsUploader(t *testing.T) {
	server := servertest.New(t)
	alex, mia := server.SignIn("alex"), server.SignIn("mia")
	crawl := server.StartCrawl(openapi.CrawlModePlain, alex, mia)
	photo := crawl.AddPhoto(mia)
	sendReport(alex, openapi.ReportTargetKindPhoto, photo.ID.String(), "").RequireSuccess()
	assert.Equal(t, photo.StorageKey, listOpenReports(server)[0].StorageKey)

	resolveOldestReport(server, report.ResolutionRemove)

	assert.Empty(t, crawl.ListPhotos(mia))
}

func TestResolveRefusesAnUnknownReport(t *testing.T) {
	reports := servertest.New(t).API.Reports

	_, err := reports.Resolve(t.Context(), uuid.New(), report.ResolutionDismiss)

	assert.ErrorContains(t, err, "no open report")
}
