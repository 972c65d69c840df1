package app

import (
	"hopline/internal/account"
	"hopline/internal/friend"
	"hopline/internal/leaderboard"
	"hopline/internal/notification"
	"hopline/internal/usersummary"
)

func (a *App) wireAccounts() {
	users := usersummary.Builder{Signer: a.signer}
	a.API.Accounts = &account.Service{
		DB: a.DB, Clock: a.Clock, Mail: a.MailSender, Sessions: a.Sessions, Users: users,
		Apple: a.AppleVerifier, Secret: []byte(a.Settings.Secret),
	}
	a.API.Friends = &friend.Service{DB: a.DB, Clock: a.Clock, Users: users}
	a.API.Notifications = &notification.Service{DB: a.DB, Clock: a.Clock, Users: users}

	a.addJob("expire-email-codes", expiryInterval, a.API.Accounts.DeleteExpired)
	a.addJob("expire-notifications", expiryInterval, a.API.Notifications.DeleteExpired)
}

// wireActivity runs last, so it can use every other service.
func (a *App) wireActivity() {
	users := usersummary.Builder{Signer: a.signer}
	a.API.Leaderboard = &leaderboard.Service{DB: a.DB, Clock: a.Clock, Users: users}
}
