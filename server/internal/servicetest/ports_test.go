package servicetest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/servicetest"
)

func TestReservedPortIsNotReturnedAgainWhileNothingListensOnIt(t *testing.T) {
	reservedPort := servicetest.ReservePorts(t, 1)[0]

	assert.NotContains(t, servicetest.ReservePorts(t, 10), reservedPort)
}
