package friend

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/model"
	"hopline/internal/openapi"
)

const maxSharedCrawlCount = 50

// GetProfile returns what viewerID may see of userID. The profile exists for the user themselves, a friend, either
// side of a pending request and a participant of a shared crawl. A block in either direction hides it.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (openapi.UserProfile, error) {
	if err := s.Crawls.FinishOverdueOf(ctx, viewerID); err != nil {
		return openapi.UserProfile{}, err
	}
	db := s.DB.WithContext(ctx)
	user, err := loadUser(db.Where("id NOT IN (?)", SelectBlockedIDs(viewerID)), userID)
	if err != nil {
		return openapi.UserProfile{}, err
	}
	friendship, err := findFriendship(db, viewerID, userID)
	if err != nil {
		return openapi.UserProfile{}, fmt.Errorf("load friendship: %w", err)
	}
	if friendship == nil && viewerID != userID {
		if err := checkSharedCrawl(db, viewerID, userID); err != nil {
			return openapi.UserProfile{}, err
		}
	}

	profile := openapi.UserProfile{User: s.Users.Build(user), SharedCrawls: []openapi.SharedCrawl{}}
	err = selectSharedCrawls(db, viewerID, userID, model.MemberStatuses).
		Select("crawls.id, crawls.title, crawls.mode, crawls.started_at AS start_at").
		Where("crawls.state = ?", model.StateFinished).
		Order("crawls.started_at DESC").Limit(maxSharedCrawlCount).Scan(&profile.SharedCrawls).Error
	if err != nil {
		return openapi.UserProfile{}, fmt.Errorf("load shared crawls: %w", err)
	}
	if friendship != nil {
		profile.Friendship = new(s.buildFriendship(*friendship, viewerID, user))
	}
	if viewerID == userID || (friendship != nil && friendship.Status == model.FriendshipAccepted) {
		var checkInCount int64
		if err := db.Model(&model.CheckIn{}).Where("user_id = ?", userID).Count(&checkInCount).Error; err != nil {
			return openapi.UserProfile{}, fmt.Errorf("count check-ins: %w", err)
		}
		profile.PointsTotal, profile.CheckInCount = &user.PointsTotal, new(int(checkInCount))
	}
	return profile, nil
}

func checkSharedCrawl(db *gorm.DB, viewerID, userID uuid.UUID) error {
	listedStatuses := append([]model.ParticipantStatus{model.StatusInvited}, model.MemberStatuses...)
	var crawlCount int64
	err := selectSharedCrawls(db, viewerID, userID, listedStatuses).
		Where("crawls.state <> ?", model.StateDraft).Count(&crawlCount).Error
	if err != nil {
		return fmt.Errorf("count shared crawls: %w", err)
	}
	if crawlCount == 0 {
		return errUserNotFound
	}
	return nil
}

func selectSharedCrawls(db *gorm.DB, viewerID, userID uuid.UUID, statuses []model.ParticipantStatus) *gorm.DB {
	const hasParticipant = "crawls.id IN (SELECT crawl_id FROM participants WHERE user_id = ? AND status IN ?)"
	return db.Table("crawls").Where(hasParticipant, viewerID, statuses).Where(hasParticipant, userID, statuses)
}

func loadUser(db *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := db.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, errUserNotFound
	}
	return user, err
}
