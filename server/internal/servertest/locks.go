package servertest

import (
	"sync"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	lockWaitTimeout      = 10 * time.Second
	lockWaitPollInterval = 5 * time.Millisecond
)

// SendDuringTransaction runs statement in a transaction, starts each request once the previous one
// waits for a lock, and commits when the last one waits. It returns the responses in the order of requests.
func (s *Server) SendDuringTransaction(statement string, requests ...func() Response) []Response {
	s.T.Helper()
	responses := make([]Response, len(requests))
	var group sync.WaitGroup
	defer group.Wait()
	tx := s.DB.Begin()
	defer tx.Rollback()
	require.NoError(s.T, tx.Exec(statement).Error)

	for index, request := range requests {
		group.Go(func() { responses[index] = request() })
		require.Eventually(s.T, func() bool { return s.countLockWaits() > index },
			lockWaitTimeout, lockWaitPollInterval, "request %d did not wait for a lock", index)
	}
	require.NoError(s.T, tx.Commit().Error)
	return responses
}

func (s *Server) countLockWaits() (count int) {
	s.DB.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&count)
	return count
}
