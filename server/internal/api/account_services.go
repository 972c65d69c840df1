package api

import (
	"hopline/internal/account"
	"hopline/internal/friend"
	"hopline/internal/leaderboard"
	"hopline/internal/notification"
)

// AccountServices holds the services behind the account operations.
type AccountServices struct {
	Accounts      *account.Service
	Friends       *friend.Service
	Leaderboard   *leaderboard.Service
	Notifications *notification.Service
}
