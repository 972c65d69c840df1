package api

import (
	"hopline/internal/account"
	"hopline/internal/dataexport"
	"hopline/internal/feed"
	"hopline/internal/friend"
	"hopline/internal/history"
	"hopline/internal/leaderboard"
	"hopline/internal/notification"
	"hopline/internal/report"
)

// AccountServices holds the services behind the account operations.
type AccountServices struct {
	Accounts      *account.Service
	Exports       *dataexport.Service
	Feed          *feed.Service
	History       *history.Service
	Reports       *report.Service
	Friends       *friend.Service
	Leaderboard   *leaderboard.Service
	Notifications *notification.Service
}
