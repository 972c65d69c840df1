package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/clock"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/pagination"
	"hopline/internal/usersummary"
)

const retentionPeriod = 90 * 24 * time.Hour

// Service reads and maintains inboxes.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Users usersummary.Builder
}

// List returns one page of userID's inbox, newest first, with the unread count of the whole inbox.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params openapi.ListNotificationsParams) (openapi.NotificationList, error) {
	page, err := pagination.Parse(params.Cursor, params.Limit)
	if err != nil {
		return openapi.NotificationList{}, err
	}
	db := s.DB.WithContext(ctx)

	var rows []model.Notification
	err = db.Joins("Actor").Where("notifications.user_id = ?", userID).
		Scopes(page.Scope("notifications.created_at", "notifications.id")).Find(&rows).Error
	if err != nil {
		return openapi.NotificationList{}, fmt.Errorf("load notifications: %w", err)
	}
	var unreadCount int64
	err = db.Model(&model.Notification{}).Where("user_id = ? AND NOT is_read", userID).Count(&unreadCount).Error
	if err != nil {
		return openapi.NotificationList{}, fmt.Errorf("count unread notifications: %w", err)
	}

	rows, nextCursor := pagination.Cut(page, rows, func(row model.Notification) (time.Time, uuid.UUID) {
		return row.CreatedAt, row.ID
	})
	items := make([]openapi.Notification, len(rows))
	for index, row := range rows {
		items[index] = s.buildNotification(row)
	}
	return openapi.NotificationList{Items: items, UnreadCount: int(unreadCount), NextCursor: nextCursor}, nil
}

// MarkRead marks userID's notifications created at or before until as read.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, until time.Time) error {
	// JavaScript dates hold milliseconds, so until may be the truncated time of the newest notification.
	end := until.Truncate(time.Millisecond).Add(time.Millisecond)
	return s.DB.WithContext(ctx).Model(&model.Notification{}).
		Where("user_id = ? AND NOT is_read AND created_at < ?", userID, end).
		Update("is_read", true).Error
}

// DeleteExpired removes the notifications older than the retention period.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("created_at < ?", s.Clock.Now().Add(-retentionPeriod)).Delete(&model.Notification{}).Error
}

func (s *Service) buildNotification(row model.Notification) openapi.Notification {
	item := openapi.Notification{
		ID: row.ID, Kind: openapi.NotificationKind(row.Kind), Text: row.Text, CrawlID: row.CrawlID,
		IsRead: row.IsRead, CreatedAt: row.CreatedAt,
	}
	if row.Actor != nil {
		item.Actor = new(s.Users.Build(*row.Actor))
		item.Text = row.Actor.DisplayName + " " + row.Text
	}
	return item
}
