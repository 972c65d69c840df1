package membership

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/rules"
)

// LeaveAll prepares the deletion of userID's account within tx. Call it before locking the user's
// row. The user leaves every unfinished crawl and keeps their row in finished ones. A crawl that
// they organise passes to the earliest-joined member, or is deleted when there is none.
func LeaveAll(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	var crawlIDs, changedIDs []uuid.UUID
	if err := tx.Model(&model.Participant{}).Where("user_id = ?", userID).Pluck("crawl_id", &crawlIDs).Error; err != nil {
		return fmt.Errorf("list the crawls of user %s: %w", userID, err)
	}
	if err := crawlstore.LockRows(tx, crawlIDs...); err != nil {
		return err
	}
	// A finished crawl that someone else organises only needs a new revision, so it is not loaded.
	if err := tx.Exec("UPDATE crawls SET revision = revision + 1 WHERE id IN ?", crawlIDs).Error; err != nil {
		return fmt.Errorf("raise the revisions of the crawls of user %s: %w", userID, err)
	}
	err := tx.Model(&model.Crawl{}).Where("id IN ? AND (state <> 'finished' OR organiser_id = ?)", crawlIDs, userID).Pluck("id", &changedIDs).Error
	if err != nil {
		return fmt.Errorf("list the unfinished and organised crawls of user %s: %w", userID, err)
	}
	for _, crawlID := range changedIDs {
		change, err := crawlstore.Lock(tx, crawlID, func() time.Time { return now })
		if err != nil {
			return err
		}
		if err := leaveForDeletion(change, userID); err != nil {
			return err
		}
	}
	return nil
}

func leaveForDeletion(change crawlstore.Change, userID uuid.UUID) (err error) {
	if change.Crawl.OrganiserID == userID {
		successor := findSuccessor(change.Crawl)
		if successor == nil {
			return change.DeleteCrawl()
		}
		if err := setOrganiser(change, successor); err != nil {
			return err
		}
	}
	switch participant := rules.FindParticipant(change.Crawl, userID); {
	case participant == nil:
	case participant.JoinedAt == nil:
		err = change.Tx.Delete(participant).Error
	case change.Crawl.State != model.StateFinished:
		err = endParticipation(change, participant, model.StatusLeft)
	}
	if err != nil {
		return err
	}
	return change.Settle()
}
