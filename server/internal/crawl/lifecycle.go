package crawl

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// Publish moves a draft to upcoming and delivers its invitations.
func (s *Service) Publish(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.DraftStates, publishDraft)
}

// Start moves an upcoming crawl to live.
func (s *Service) Start(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.UpcomingStates, startCrawl)
}

// End moves a live crawl to finished.
func (s *Service) End(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.LiveStates, func(change crawlstore.Change) error {
		return change.Finish(change.Now)
	})
}

// Cancel moves a draft or an upcoming crawl to cancelled.
func (s *Service) Cancel(ctx context.Context, userID, crawlID uuid.UUID) error {
	return s.Store.UpdateAsOrganiser(ctx, userID, crawlID, rules.UnstartedStates, func(change crawlstore.Change) error {
		change.Crawl.State, change.Crawl.JoinCode = model.StateCancelled, nil
		if err := change.SaveCrawl(); err != nil {
			return err
		}
		return change.NotifyMembers(openapi.NotificationKindCrawlCancelled, &userID, "cancelled "+change.Crawl.Title+".")
	})
}

func publishDraft(change crawlstore.Change) error {
	if err := rules.RequireMinStopCount(len(change.Crawl.Stops)); err != nil {
		return err
	}
	change.Crawl.State = model.StateUpcoming
	if err := change.SaveCrawl(); err != nil {
		return err
	}
	return change.NotifyInvited(rules.ListInvited(change.Crawl))
}

func startCrawl(change crawlstore.Change) error {
	crawl := change.Crawl
	if err := rules.CheckStart(crawl, change.Now); err != nil {
		return err
	}
	crawl.State, crawl.StartedAt = model.StateLive, &change.Now
	if err := change.SaveCrawl(); err != nil {
		return err
	}
	if err := linkEarlyCheckIns(change); err != nil {
		return err
	}
	text := "started " + crawl.Title + "."
	if rules.IsRouteAuthorRacing(crawl) {
		text += " The person who wrote the route is on a team."
	}
	return change.NotifyMembers(openapi.NotificationKindCrawlStarted, &crawl.OrganiserID, text)
}

// linkEarlyCheckIns counts the members' check-ins at the first stop whose cooldown is still running.
func linkEarlyCheckIns(change crawlstore.Change) error {
	firstStop := &change.Crawl.Stops[0]
	var checkIns []model.CheckIn
	err := change.Tx.Where("bar_id = ? AND user_id IN ? AND occurred_at > ?",
		firstStop.BarID, rules.ListUserIDs(rules.ListMembers(change.Crawl)), change.Now.Add(-rules.Cooldown)).Find(&checkIns).Error
	if err != nil {
		return fmt.Errorf("load the check-ins at bar %s: %w", firstStop.BarID, err)
	}
	for _, checkIn := range checkIns {
		if err := change.LinkCheckIn(rules.FindParticipant(change.Crawl, checkIn.UserID), firstStop, &checkIn, change.Now); err != nil {
			return err
		}
	}
	return nil
}
