// Package friend manages friendships and blocks, and provides the subqueries that scope other queries by them.
package friend

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SelectFriendIDs returns a subquery of the ids of userID's accepted friends:
//
//	db.Where("user_id IN (?)", friend.SelectFriendIDs(viewerID))
func SelectFriendIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr("SELECT friend_id FROM friend_pairs WHERE user_id = ?", userID)
}

// SelectSelfAndFriendIDs returns a subquery of userID and the ids of their accepted friends.
func SelectSelfAndFriendIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr("? UNION ALL SELECT ?::uuid", SelectFriendIDs(userID), userID)
}

// SelectBlockedIDs returns a subquery of the ids of the users who blocked userID or whom userID blocked.
func SelectBlockedIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr("SELECT other_id FROM blocked_pairs WHERE user_id = ?", userID)
}

// IsBlocked reports whether either user has blocked the other.
func IsBlocked(db *gorm.DB, userID, otherID uuid.UUID) (bool, error) {
	var isBlocked bool
	err := db.Raw("SELECT ? IN (?)", otherID, SelectBlockedIDs(userID)).Scan(&isBlocked).Error
	return isBlocked, err
}
