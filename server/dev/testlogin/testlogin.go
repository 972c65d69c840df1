// Package testlogin creates accounts and friendships without the sign-up flow, for development and tests.
package testlogin

import (
	"hash/crc32"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/model"
	"hopline/internal/username"
)

const avatarColorCount = 8

// FindOrCreateUser returns the user with the given username. A new user gets the address USERNAME@hopline.example.
func FindOrCreateUser(db *gorm.DB, usernameInput string, now time.Time) (model.User, error) {
	name, err := username.Parse(usernameInput)
	if err != nil {
		return model.User{}, err
	}
	email := name + "@hopline.example"
	err = db.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.User{
		ID:                   uuid.New(),
		Username:             name,
		DisplayName:          cases.Title(language.English).String(name),
		Email:                &email,
		AvatarColor:          int(crc32.ChecksumIEEE([]byte(name)) % avatarColorCount),
		BirthDate:            time.Date(1995, time.June, 15, 0, 0, 0, 0, time.UTC),
		Country:              "FI",
		NotificationsEnabled: true,
		CreatedAt:            now,
	}).Error
	if err != nil {
		return model.User{}, err
	}
	// The address still finds a test login whose username has been edited.
	var user model.User
	err = db.Where("username = ? OR email = ?", name, email).Take(&user).Error
	return user, err
}

// MakeFriends makes every pair among userIDs friends, except the pairs that already have a friendship row.
func MakeFriends(db *gorm.DB, userIDs []uuid.UUID, now time.Time) error {
	var friendships []model.Friendship
	for index, requesterID := range userIDs {
		for _, addresseeID := range userIDs[index+1:] {
			friendships = append(friendships, model.Friendship{
				ID: uuid.New(), RequesterID: requesterID, AddresseeID: addresseeID, Status: model.FriendshipAccepted, CreatedAt: now,
			})
		}
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(friendships, 1000).Error
}
