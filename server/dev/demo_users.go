package main

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/dev/testlogin"
)

var demoUsernames = []string{"alex", "mia", "jon", "sam", "ria"}

// createDemoUsers creates the test logins as friends of each other, and returns their ids by username.
func createDemoUsers(db *gorm.DB, now time.Time) (map[string]uuid.UUID, error) {
	idsByUsername := map[string]uuid.UUID{}
	var userIDs []uuid.UUID
	for index, name := range demoUsernames {
		user, err := testlogin.FindOrCreateUser(db, name, now)
		if err != nil {
			return nil, err
		}
		if err := db.Model(&user).Update("avatar_color", index).Error; err != nil {
			return nil, err
		}
		idsByUsername[name] = user.ID
		userIDs = append(userIDs, user.ID)
	}
	return idsByUsername, testlogin.MakeFriends(db, userIDs, now)
}
