package friend

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/ratelimit"
	"hopline/internal/username"
)

// MaxFriendCount bounds a user's friends plus their outgoing requests.
const MaxFriendCount = 1000

var (
	errUnknownUsername = apperror.NotFound("user_not_found", "Nobody has that username. Check the spelling.")

	requestLimit = ratelimit.Limit{
		Name: "friend_request", MaxCount: 100, Window: time.Hour,
		Message: "That's a lot of friend requests. Try again in an hour.",
	}
)

// Request asks the user with the given username to be userID's friend. It accepts a pending request from that
// user instead, and returns an earlier pending request unchanged.
func (s *Service) Request(ctx context.Context, userID uuid.UUID, usernameInput string) (openapi.Friendship, error) {
	now := s.Clock.Now()
	if err := requestLimit.Consume(s.DB.WithContext(ctx), userID.String(), now); err != nil {
		return openapi.Friendship{}, err
	}
	var result openapi.Friendship
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		other, err := lockAddressee(tx, userID, usernameInput)
		if err != nil {
			return err
		}
		friendship, err := findFriendship(tx, userID, other.ID)
		switch {
		case err != nil:
		case friendship == nil:
			friendship, err = createRequest(tx, userID, other.ID, now)
		case friendship.Status == model.FriendshipAccepted:
			err = apperror.Conflict("already_friends", "You and "+other.DisplayName+" are already friends.")
		case friendship.AddresseeID == userID:
			err = acceptRequest(tx, friendship, now)
		}
		if err != nil {
			return err
		}
		result = s.buildFriendship(*friendship, userID, other)
		return nil
	})
	return result, err
}

// Accept accepts a request addressed to userID. Accepting twice has no further effect.
func (s *Service) Accept(ctx context.Context, userID, friendshipID uuid.UUID) (openapi.Friendship, error) {
	now := s.Clock.Now()
	var result openapi.Friendship
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		friendship, err := lockFriendship(tx, userID, friendshipID)
		if err != nil {
			return err
		}
		if friendship.AddresseeID != userID {
			return errRequestNotFound
		}
		if friendship.Status == model.FriendshipPending {
			if err := acceptRequest(tx, friendship, now); err != nil {
				return err
			}
		}
		var requester model.User
		if err := tx.Take(&requester, "id = ?", friendship.RequesterID).Error; err != nil {
			return fmt.Errorf("load requester: %w", err)
		}
		result = s.buildFriendship(*friendship, userID, requester)
		return nil
	})
	return result, err
}

// Decline declines a pending request addressed to userID. The requester is not notified.
func (s *Service) Decline(ctx context.Context, userID, friendshipID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		friendship, err := lockFriendship(tx, userID, friendshipID)
		if err != nil {
			return err
		}
		if friendship.AddresseeID != userID || friendship.Status != model.FriendshipPending {
			return errRequestNotFound
		}
		if err := tx.Model(friendship).Update("status", model.FriendshipDeclined).Error; err != nil {
			return fmt.Errorf("decline friendship: %w", err)
		}
		return deleteFriendNotifications(tx, userID, friendship.RequesterID)
	})
}

// lockAddressee resolves a username and locks the pair. A user who blocked userID reads as unknown.
func lockAddressee(tx *gorm.DB, userID uuid.UUID, usernameInput string) (model.User, error) {
	var other model.User
	err := tx.Take(&other, "username = ?", username.Normalize(usernameInput)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return other, errUnknownUsername
	}
	if err != nil {
		return other, fmt.Errorf("load user by username: %w", err)
	}
	if other.ID == userID {
		return other, apperror.Invalid("own_username", "That's your own username. Enter a friend's.")
	}
	if err := lockPair(tx, userID, other.ID); err != nil {
		return other, err
	}

	var blockerIDs []uuid.UUID
	err = tx.Model(&model.Block{}).Where("(blocker_id, blocked_id) IN ((?, ?), (?, ?))", userID, other.ID, other.ID, userID).
		Pluck("blocker_id", &blockerIDs).Error
	switch {
	case err != nil:
		return other, fmt.Errorf("load blocks: %w", err)
	case slices.Contains(blockerIDs, userID):
		return other, apperror.Conflict("user_blocked", "You've blocked this person. Unblock them in Settings first.")
	case len(blockerIDs) > 0:
		return other, errUnknownUsername
	}
	return other, nil
}

func createRequest(tx *gorm.DB, requesterID, addresseeID uuid.UUID, now time.Time) (*model.Friendship, error) {
	if err := checkFriendCount(tx, requesterID); err != nil {
		return nil, err
	}
	// A declined request would violate the unique index on the pair.
	if err := deleteFriendship(tx, requesterID, addresseeID); err != nil {
		return nil, err
	}
	friendship := &model.Friendship{
		ID: uuid.New(), RequesterID: requesterID, AddresseeID: addresseeID, Status: model.FriendshipPending, CreatedAt: now,
	}
	if err := tx.Create(friendship).Error; err != nil {
		return nil, fmt.Errorf("insert friendship: %w", err)
	}
	return friendship, notifyUser(tx, openapi.NotificationKindFriendRequest, requesterID, addresseeID, "sent you a friend request.", now)
}

func acceptRequest(tx *gorm.DB, friendship *model.Friendship, now time.Time) error {
	if err := checkFriendCount(tx, friendship.AddresseeID); err != nil {
		return err
	}
	if err := tx.Model(friendship).Update("status", model.FriendshipAccepted).Error; err != nil {
		return fmt.Errorf("accept friendship: %w", err)
	}
	return notifyUser(tx, openapi.NotificationKindFriendAccepted, friendship.AddresseeID, friendship.RequesterID,
		"accepted your friend request.", now)
}

func checkFriendCount(tx *gorm.DB, userID uuid.UUID) error {
	var friendCount int64
	err := tx.Model(&model.Friendship{}).
		Where("(requester_id = ? AND status <> 'declined') OR (addressee_id = ? AND status = 'accepted')", userID, userID).
		Count(&friendCount).Error
	if err != nil {
		return fmt.Errorf("count friendships: %w", err)
	}
	if friendCount >= MaxFriendCount {
		return apperror.Conflict("too_many_friends", "You've reached the limit of 1,000 friends. Remove someone first.")
	}
	return nil
}
