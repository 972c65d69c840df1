package apitest

import (
	"bytes"
	"net/http"
	"runtime"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/servertest"
)

// getLastAllowedRole returns the most privileged role for which the well-formed request succeeds, so that a mutation
// reaches as much of the handler as possible.
func getLastAllowedRole(testCase accessCase) int {
	for roleIndex, status := range slices.Backward(testCase.expected[:]) {
		if status == success {
			return roleIndex
		}
	}
	return 0
}

// A handler that hangs runs into the request timeout, which answers 503 and fails this test too.
func TestMalformedInputNeverCausesAServerError(t *testing.T) {
	sharedEnvironment := newEnvironment(t)
	for operationID, target := range loadOperations(t) {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			testCase := accessCases[operationID]
			var s *scenario
			var wellFormed request
			for _, change := range listMutations(target) {
				// A rate limit would refuse the request before the handler reads its input.
				require.NoError(t, sharedEnvironment.DB.Exec("DELETE FROM rate_limits").Error)
				if s == nil {
					s = sharedEnvironment.withTest(t).newScenario(testCase.stage)
					wellFormed = buildRequest(s, target, testCase)
				}
				call := wellFormed.clone(t)
				change.apply(&call)

				response := call.send(t, s.getClient(getLastAllowedRole(testCase)))

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", change.description, response.Body)
				if changesState(target, response) {
					s = nil
				}
			}
		})
	}
}

func TestOversizedBodyIsRefusedWithoutBeingBuffered(t *testing.T) {
	const maxAllocatedBytes = 1 << 20
	body := bytes.Repeat([]byte(" "), 12<<20)
	s := newEnvironment(t).newScenario(liveRace)
	s.pathValues["photoId"], s.pathValues["friendshipId"] = s.pathValues["crawlId"], s.pathValues["crawlId"]

	for operationID, target := range loadOperations(t) {
		call := request{operation: target, pathValues: s.pathValues, body: body}
		var before, after runtime.MemStats
		runtime.ReadMemStats(&before)

		response := call.send(t, s.organiser.Client)

		runtime.ReadMemStats(&after)
		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status, operationID)
		assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxAllocatedBytes), operationID)
	}
}

func TestTimeOutOfRangeIsRefusedWithTheRange(t *testing.T) {
	response := servertest.New(t).SignIn("alex").Get("/bars?lat=60&lon=25&radius=500&openAt=9999-12-31T23:59:59Z")

	assert.Equal(t, "Check openAt: expected a year from 1970 to 2999.", response.RequireError(http.StatusBadRequest, "invalid_request"))
}
