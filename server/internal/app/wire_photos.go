package app

import (
	"hopline/internal/homesafe"
	"hopline/internal/photo"
)

func (a *App) wirePhotos() {
	a.API.Photos = &photo.Service{
		DB: a.DB, Clock: a.Clock, Crawls: a.crawls, ObjectStore: a.ObjectStore, Signer: a.signer, Users: a.users,
	}
	a.Router.GET("/media/*", a.API.ServeMedia)
	a.outboxHandlers[photo.DeleteObjectTask] = a.ObjectStore.Delete

	a.API.HomeSafe = &homesafe.Service{DB: a.DB, Clock: a.Clock, Crawls: a.crawls, Users: a.users}
	a.addJob("expire-roll-calls", expiryInterval, a.API.HomeSafe.DeleteExpired)
}
