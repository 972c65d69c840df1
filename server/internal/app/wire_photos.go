package app

import (
	"hopline/internal/crawlstore"
	"hopline/internal/homesafe"
	"hopline/internal/photo"
	"hopline/internal/usersummary"
)

func (a *App) wirePhotos() {
	crawls := crawlstore.Store{DB: a.DB, Clock: a.Clock}
	users := usersummary.Builder{Signer: a.signer}

	a.API.Photos = &photo.Service{
		DB: a.DB, Clock: a.Clock, Crawls: crawls, ObjectStore: a.ObjectStore, Signer: a.signer, Users: users,
	}
	a.Router.GET("/media/*", a.API.ServeMedia)
	a.outboxHandlers[photo.DeleteObjectTask] = a.ObjectStore.Delete

	a.API.HomeSafe = &homesafe.Service{DB: a.DB, Clock: a.Clock, Crawls: crawls, Users: users}
	a.addJob("expire-roll-calls", expiryInterval, a.API.HomeSafe.DeleteExpired)
}
