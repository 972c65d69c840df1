// Package checkin records check-ins and links them to the stops of live crawls.
package checkin

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/bar"
	"hopline/internal/crawlstore"
	"hopline/internal/geo"
	"hopline/internal/idempotency"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/points"
	"hopline/internal/rules"
)

// Service implements checking in.
type Service struct {
	Store crawlstore.Store
}

// tap is a validated check-in request.
type tap struct {
	userID     uuid.UUID
	crawlID    *uuid.UUID
	position   geo.Point
	accuracyM  float64
	occurredAt time.Time
	now        time.Time
}

// Create checks key.UserID in at input.BarID, or without it at the stop of input.CrawlID where they stand.
func (s *Service) Create(ctx context.Context, key idempotency.Key, input openapi.CheckInInput) (openapi.CheckIn, error) {
	db, now := s.Store.DB.WithContext(ctx), s.Store.Clock.Now()
	if result, isReplay, err := idempotency.Find[openapi.CheckIn](db, key); err != nil || isReplay {
		return result, err
	}
	occurredAt, err := rules.ResolveOccurredAt(input.OccurredAt, now)
	if err := cmp.Or(err, rules.CheckAccuracy(input.AccuracyM)); err != nil {
		return openapi.CheckIn{}, err
	}
	request := tap{
		userID: key.UserID, crawlID: input.CrawlID, position: geo.Point{Lat: input.Lat, Lon: input.Lon},
		accuracyM: input.AccuracyM, occurredAt: occurredAt, now: now,
	}
	targetBar, err := s.resolveBar(ctx, request, input.BarID)
	if err != nil {
		return openapi.CheckIn{}, err
	}
	if err := rules.CheckDistance(targetBar, geo.DistanceM(request.position, targetBar.Point())); err != nil {
		return openapi.CheckIn{}, err
	}
	return idempotency.Run(db, key, now, func(tx *gorm.DB) (openapi.CheckIn, error) {
		return recordCheckIn(tx, request, targetBar)
	})
}

func (s *Service) resolveBar(ctx context.Context, request tap, barID *string) (*model.Bar, error) {
	switch {
	case barID != nil:
		targetBar, err := bar.LoadByID(s.Store.DB.WithContext(ctx), request.userID, *barID, request.now)
		return &targetBar, err
	case request.crawlID != nil:
		return s.locateStopBar(ctx, request)
	default:
		return nil, apperror.Invalid("missing_bar", "Choose a bar to check in at.")
	}
}

// recordCheckIn stores the check-in. Within the cooldown it links the earlier check-in to the stop
// instead, so that the cooldown never blocks a crawl.
func recordCheckIn(tx *gorm.DB, request tap, targetBar *model.Bar) (openapi.CheckIn, error) {
	target, err := lockTarget(tx, request, targetBar)
	if err != nil {
		return openapi.CheckIn{}, err
	}
	if target.isOpen {
		request.occurredAt = target.visitedAt
	}
	checkIn, err := findWithinCooldown(tx, request, targetBar)
	if err != nil {
		return openapi.CheckIn{}, err
	}
	result := openapi.CheckIn{Bar: bar.ToSummary(*targetBar), OccurredAt: request.occurredAt}
	if target.isOpen || target.isLinkedAtStart(checkIn) {
		result.CrawlID, result.StopID = &target.Crawl.ID, &target.stop.ID
	} else if checkIn != nil {
		return openapi.CheckIn{}, rules.NewCooldownError(targetBar, checkIn.OccurredAt, request.now)
	}
	if checkIn == nil {
		if checkIn, err = insertCheckIn(tx, request, targetBar, result.CrawlID, result.StopID); err != nil {
			return openapi.CheckIn{}, err
		}
		result.Points = points.GetValue(model.ReasonCheckIn)
	}
	result.ID = checkIn.ID
	if !target.isOpen {
		return result, nil
	}
	if err := target.LinkCheckIn(target.member, target.stop, checkIn, target.visitedAt); err != nil {
		return openapi.CheckIn{}, err
	}
	return result, target.Settle()
}

// findWithinCooldown returns the user's check-in at targetBar within rules.Cooldown of the tap, in
// either direction, or nil. It locks the user's row, which serialises their parallel taps.
func findWithinCooldown(tx *gorm.DB, request tap, targetBar *model.Bar) (*model.CheckIn, error) {
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", request.userID).Error; err != nil {
		return nil, fmt.Errorf("lock user %s: %w", request.userID, err)
	}
	var checkIns []model.CheckIn
	err := tx.Where("bar_id = ? AND user_id = ? AND occurred_at > ? AND occurred_at < ?",
		targetBar.ID, request.userID, request.occurredAt.Add(-rules.Cooldown), request.occurredAt.Add(rules.Cooldown)).
		Order("occurred_at DESC").Limit(1).Find(&checkIns).Error
	if err != nil {
		return nil, fmt.Errorf("load the check-ins at bar %s: %w", targetBar.ID, err)
	}
	if len(checkIns) == 0 {
		return nil, nil
	}
	return &checkIns[0], nil
}

func insertCheckIn(tx *gorm.DB, request tap, targetBar *model.Bar, crawlID, stopID *uuid.UUID) (*model.CheckIn, error) {
	checkIn := &model.CheckIn{
		ID: uuid.Must(uuid.NewV7()), UserID: request.userID, BarID: targetBar.ID, CrawlID: crawlID, StopID: stopID,
		Lat: request.position.Lat, Lon: request.position.Lon, AccuracyM: request.accuracyM,
		OccurredAt: request.occurredAt, CreatedAt: request.now,
	}
	if err := tx.Create(checkIn).Error; err != nil {
		return nil, fmt.Errorf("insert a check-in at bar %s: %w", targetBar.ID, err)
	}
	if err := bar.RecordCheckIn(tx, *targetBar); err != nil {
		return nil, err
	}
	return checkIn, points.Award(tx, request.userID, crawlID, model.ReasonCheckIn, request.occurredAt)
}
