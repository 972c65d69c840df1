package app

import (
	"hopline/internal/account"
	"hopline/internal/dataexport"
	"hopline/internal/feed"
	"hopline/internal/friend"
	"hopline/internal/history"
	"hopline/internal/leaderboard"
	"hopline/internal/notification"
	"hopline/internal/pages"
	"hopline/internal/report"
)

func (a *App) wireAccounts() {
	a.API.Accounts = &account.Service{
		DB: a.DB, Clock: a.Clock, Mail: a.MailSender, Sessions: a.Sessions, Users: a.users,
		Apple: a.AppleVerifier, Secret: []byte(a.Settings.Secret),
	}
	a.API.Notifications = &notification.Service{DB: a.DB, Clock: a.Clock, Users: a.users}

	a.outboxHandlers[account.RevokeAppleTokenTask] = a.API.Accounts.RevokeAppleToken
	a.addJob("expire-email-codes", expiryInterval, a.API.Accounts.DeleteExpired)
	a.addJob("expire-notifications", expiryInterval, a.API.Notifications.DeleteExpired)
}

// wireActivity runs last, so it can use every other service.
func (a *App) wireActivity() {
	a.API.Friends = &friend.Service{DB: a.DB, Clock: a.Clock, Crawls: a.crawls, Users: a.users}
	a.API.Feed = &feed.Service{DB: a.DB, Clock: a.Clock, Crawls: a.crawls, Users: a.users, Photos: a.API.Photos}
	a.API.History = &history.Service{DB: a.DB, Crawls: a.crawls}
	a.API.Leaderboard = &leaderboard.Service{DB: a.DB, Clock: a.Clock, Users: a.users}
	a.API.Exports = &dataexport.Service{DB: a.DB, Clock: a.Clock, Accounts: a.API.Accounts, Photos: a.API.Photos}
	a.API.Reports = &report.Service{DB: a.DB, Clock: a.Clock}

	site := &pages.Service{Config: a.Settings, Clock: a.Clock, Accounts: a.API.Accounts, Memberships: a.API.Memberships}
	site.Register(a.Router)
}
