package crawlstore

import (
	"fmt"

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
