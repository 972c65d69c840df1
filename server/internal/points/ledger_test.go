package points_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/points"
	"hopline/internal/servertest"
)

func TestTwoCrawlsAwardTheSameWinnersAtOnceWithoutADeadlock(t *testing.T) {
	server := servertest.New(t)
	var winnerIDs []uuid.UUID
	for index := range 20 {
		winnerIDs = append(winnerIDs, server.SignIn(fmt.Sprintf("player%d", index)).ID)
	}
	reversedIDs := slices.Clone(winnerIDs)
	slices.Reverse(reversedIDs)
	alex := server.SignIn("alex")
	first, second := server.CreateDraft(alex, openapi.CrawlModeGolf, 0), server.CreateDraft(alex, openapi.CrawlModeGolf, 0)

	var group errgroup.Group
	for crawlID, userIDs := range map[uuid.UUID][]uuid.UUID{first.ID: winnerIDs, second.ID: reversedIDs} {
		group.Go(func() error {
			return server.DB.Transaction(func(tx *gorm.DB) error {
				return points.SetWinners(tx, crawlID, model.ReasonGolfWin, userIDs, servertest.StartTime)
			})
		})
	}

	assert.NoError(t, group.Wait())
	assert.Equal(t, 60, server.SignIn("player0").GetPointsTotal())
}
