package apitest

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/servertest"
)

var roleNames = [...]string{"anonymous", "stranger", "blocked", "friend", "member", "organiser"}

// statuses holds the expected status for each role, in the order of roleNames.
type statuses [len(roleNames)]int

// success stands for the operation's 2xx status.
const success = http.StatusOK

var (
	public        = statuses{success, success, success, success, success, success}
	anyUser       = statuses{401, success, success, success, success, success}
	participants  = statuses{401, 404, 404, 404, success, success}
	organiserOnly = statuses{401, 404, 404, 404, 403, success}
	// ownerOnly is for what belongs to the organiser and does not exist for anyone else, such as a draft.
	ownerOnly = statuses{401, 404, 404, 404, 404, success}
)

// accessCase describes a well-formed call of an operation, and what each role gets.
type accessCase struct {
	expected  statuses
	stage     stage
	query     string
	prepare   func(*scenario)
	buildBody func(*scenario) fields
}

func (s *scenario) getClient(roleIndex int) servertest.Client {
	return []servertest.Client{
		s.NewClient(""), s.stranger.Client, s.blocked.Client, s.friend.Client, s.member.Client, s.organiser.Client,
	}[roleIndex]
}

// changesState reports whether the scenario must be rebuilt before it serves another request.
func changesState(target operation, response servertest.Response) bool {
	return response.IsSuccess() && target.method != http.MethodGet
}

func TestEveryOperationHasAnAccessCase(t *testing.T) {
	assert.ElementsMatch(t, slices.Collect(maps.Keys(loadOperations(t))), slices.Collect(maps.Keys(accessCases)))
}

func TestAccessByRole(t *testing.T) {
	sharedEnvironment := newEnvironment(t)
	for operationID, target := range loadOperations(t) {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			testCase := accessCases[operationID]
			var s *scenario
			var call request
			for roleIndex, roleName := range roleNames {
				if s == nil {
					s = sharedEnvironment.withTest(t).newScenario(testCase.stage)
					call = buildRequest(s, target, testCase)
				}

				response := call.send(t, s.getClient(roleIndex))

				status := response.Status
				if response.IsSuccess() {
					status = success
				}
				assert.Equal(t, testCase.expected[roleIndex], status, "as %s: %.200s", roleName, response.Body)
				if changesState(target, response) {
					s = nil
				}
			}
		})
	}
}
