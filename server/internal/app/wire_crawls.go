package app

import (
	"time"

	"hopline/internal/challenge"
	"hopline/internal/checkin"
	"hopline/internal/crawl"
	"hopline/internal/crawlstore"
	"hopline/internal/crawlview"
	"hopline/internal/golf"
	"hopline/internal/live"
	"hopline/internal/membership"
	"hopline/internal/race"
	"hopline/internal/results"
	"hopline/internal/usersummary"
)

func (a *App) wireCrawls() {
	store := crawlstore.Store{DB: a.DB, Clock: a.Clock}
	views := crawlview.Builder{Clock: a.Clock, Users: usersummary.Builder{Signer: a.signer}, PublicURL: a.Settings.PublicURL}
	a.API.Crawls = &crawl.Service{Store: store, Views: views, Router: a.API.Routes.Router}
	a.API.Memberships = &membership.Service{Store: store, Views: views}
	a.API.CheckIns = &checkin.Service{Store: store}
	a.API.Live = live.NewService(store, views)
	a.API.Races = &race.Service{Store: store}
	a.API.Golf = &golf.Service{Store: store}
	a.API.Challenges = &challenge.Service{Store: store}
	a.API.Results = &results.Service{Store: store, Views: views}

	a.addJob("finish_overdue_crawls", time.Minute, store.FinishOverdue)
	a.addJob("delete_expired_positions", 5*time.Minute, a.API.Live.DeleteExpiredPositions)
}
