package friend

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/clock"
	"hopline/internal/crawlstore"
	"hopline/internal/model"
	"hopline/internal/notification"
	"hopline/internal/openapi"
	"hopline/internal/usersummary"
)

var (
	errUserNotFound    = apperror.NotFound("user_not_found", "We couldn't find that person.")
	errRequestNotFound = apperror.NotFound("friendship_not_found", "That friend request is no longer open.")
)

// Service manages friendships, blocks and the profiles that users see of each other.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Crawls crawlstore.Store
	Users  usersummary.Builder
}

// List returns userID's friends and pending requests in both directions, ordered by display name.
func (s *Service) List(ctx context.Context, userID uuid.UUID) (openapi.FriendshipList, error) {
	var rows []struct {
		Friendship model.Friendship `gorm:"embedded;embeddedPrefix:friendship_"`
		model.User
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT f.id AS friendship_id, f.addressee_id AS friendship_addressee_id, f.status AS friendship_status,
		       f.created_at AS friendship_created_at, `+usersummary.Columns+`
		FROM friendships f
		JOIN users ON users.id = CASE WHEN f.requester_id = @user THEN f.addressee_id ELSE f.requester_id END
		WHERE (f.requester_id = @user OR f.addressee_id = @user) AND f.status <> 'declined'
		ORDER BY lower(users.display_name), users.username`, map[string]any{"user": userID}).Scan(&rows).Error
	if err != nil {
		return openapi.FriendshipList{}, fmt.Errorf("load friendships: %w", err)
	}
	items := make([]openapi.Friendship, len(rows))
	for index, row := range rows {
		items[index] = s.buildFriendship(row.Friendship, userID, row.User)
	}
	return openapi.FriendshipList{Items: items}, nil
}

// Remove ends a friendship of userID, or withdraws a pending request in either direction.
func (s *Service) Remove(ctx context.Context, userID, friendshipID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		friendship, err := lockFriendship(tx, userID, friendshipID)
		if err != nil {
			return err
		}
		return deleteFriendship(tx, friendship.RequesterID, friendship.AddresseeID)
	})
}

func (s *Service) buildFriendship(friendship model.Friendship, viewerID uuid.UUID, other model.User) openapi.Friendship {
	return openapi.Friendship{
		ID:         friendship.ID,
		User:       s.Users.Build(other),
		Status:     openapi.FriendshipStatus(friendship.Status),
		IsIncoming: friendship.AddresseeID == viewerID,
		CreatedAt:  friendship.CreatedAt,
	}
}

// lockPair serializes every change to the friendship and the blocks between two users until tx ends.
func lockPair(tx *gorm.DB, userID, otherID uuid.UUID) error {
	key := min(userID.String(), otherID.String()) + max(userID.String(), otherID.String())
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error
}

// scopePair selects the friendship between two users, whichever of them sent the request.
func scopePair(userID, otherID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("(requester_id, addressee_id) IN ((?, ?), (?, ?))", userID, otherID, otherID, userID)
	}
}

// findFriendship returns the pending or accepted friendship between two users, or nil.
func findFriendship(db *gorm.DB, userID, otherID uuid.UUID) (*model.Friendship, error) {
	var friendships []model.Friendship
	err := db.Scopes(scopePair(userID, otherID)).Where("status <> ?", model.FriendshipDeclined).Find(&friendships).Error
	if err != nil || len(friendships) == 0 {
		return nil, err
	}
	return &friendships[0], nil
}

// lockFriendship locks the pair of a pending or accepted friendship that userID is part of, and returns it.
func lockFriendship(tx *gorm.DB, userID, friendshipID uuid.UUID) (*model.Friendship, error) {
	var pairs []model.Friendship
	if err := tx.Where("id = ? AND ? IN (requester_id, addressee_id)", friendshipID, userID).Find(&pairs).Error; err != nil {
		return nil, fmt.Errorf("load friendship: %w", err)
	}
	if len(pairs) == 0 {
		return nil, errRequestNotFound
	}
	if err := lockPair(tx, pairs[0].RequesterID, pairs[0].AddresseeID); err != nil {
		return nil, err
	}
	friendship, err := findFriendship(tx, pairs[0].RequesterID, pairs[0].AddresseeID)
	if err == nil && friendship == nil {
		return nil, errRequestNotFound
	}
	return friendship, err
}

func deleteFriendship(tx *gorm.DB, userID, otherID uuid.UUID) error {
	if err := tx.Scopes(scopePair(userID, otherID)).Delete(&model.Friendship{}).Error; err != nil {
		return fmt.Errorf("delete friendship: %w", err)
	}
	return deleteFriendNotifications(tx, userID, otherID)
}

func deleteFriendNotifications(tx *gorm.DB, userID, otherID uuid.UUID) error {
	return notification.DeleteBetween(tx, userID, otherID,
		openapi.NotificationKindFriendRequest, openapi.NotificationKindFriendAccepted)
}

func notifyUser(tx *gorm.DB, kind openapi.NotificationKind, actorID, recipientID uuid.UUID, text string, now time.Time) error {
	return notification.Create(tx, notification.Event{
		Kind: kind, ActorID: &actorID, RecipientIDs: []uuid.UUID{recipientID}, Text: text, CreatedAt: now,
	})
}
