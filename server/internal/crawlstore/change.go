package crawlstore

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"hopline/internal/model"
	"hopline/internal/notification"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// SaveCrawl writes the columns of the crawl row. Revision and WinnerTeamID belong to Settle.
func (c Change) SaveCrawl() error {
	c.Crawl.UpdatedAt = c.Now
	err := c.Tx.Select("*").Omit(clause.Associations, "revision", "winner_team_id").Updates(c.Crawl).Error
	if err != nil {
		return fmt.Errorf("update crawl %s: %w", c.Crawl.ID, err)
	}
	return nil
}

// DeleteCrawl deletes the crawl and its child rows. Check-ins and points stay with their users.
func (c Change) DeleteCrawl() error {
	if err := c.Tx.Delete(&model.Crawl{ID: c.Crawl.ID}).Error; err != nil {
		return fmt.Errorf("delete crawl %s: %w", c.Crawl.ID, err)
	}
	return nil
}

// LinkCheckIn records the participant's visit to stop at visitedAt, backed by checkIn.
func (c Change) LinkCheckIn(participant *model.Participant, stop *model.Stop, checkIn *model.CheckIn, visitedAt time.Time) error {
	if checkIn.CrawlID == nil {
		if err := c.Tx.Model(checkIn).Updates(map[string]any{"crawl_id": c.Crawl.ID, "stop_id": stop.ID}).Error; err != nil {
			return fmt.Errorf("link check-in %s to stop %s: %w", checkIn.ID, stop.ID, err)
		}
	}
	return c.Upsert(&model.StopVisit{
		StopID: stop.ID, ParticipantID: participant.ID, CrawlID: c.Crawl.ID, CheckInID: &checkIn.ID, OccurredAt: visitedAt,
	})
}

// Upsert inserts a child row or a slice of them, or replaces the rows with the same primary key.
func (c Change) Upsert(rows any) error {
	if err := c.Tx.Omit(clause.Associations).Clauses(clause.OnConflict{UpdateAll: true}).Create(rows).Error; err != nil {
		return fmt.Errorf("upsert %T of crawl %s: %w", rows, c.Crawl.ID, err)
	}
	return nil
}

// NotifyMembers notifies every member except the actor. With an actorID, text continues the actor's name.
func (c Change) NotifyMembers(kind openapi.NotificationKind, actorID *uuid.UUID, text string) error {
	return c.Notify(rules.ListMembers(c.Crawl), kind, actorID, text)
}

// Notify notifies recipients except the actor. With an actorID, text continues the actor's name.
func (c Change) Notify(recipients []*model.Participant, kind openapi.NotificationKind, actorID *uuid.UUID, text string) error {
	return notification.Create(c.Tx, notification.Event{
		Kind: kind, RecipientIDs: rules.ListUserIDs(recipients), ActorID: actorID, CrawlID: &c.Crawl.ID, Text: text, CreatedAt: c.Now,
	})
}

// NotifyInvited tells each of invitees that the organiser invited them.
func (c Change) NotifyInvited(invitees []*model.Participant) error {
	return c.Notify(invitees, openapi.NotificationKindInvitation, &c.Crawl.OrganiserID, "invited you to "+c.Crawl.Title+".")
}
