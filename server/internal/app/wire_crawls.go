package app

import (
	"time"

	"hopline/internal/challenge"
	"hopline/internal/checkin"
	"hopline/internal/crawl"
	"hopline/internal/crawlview"
	"hopline/internal/golf"
	"hopline/internal/live"
	"hopline/internal/membership"
	"hopline/internal/race"
	"hopline/internal/results"
)

func (a *App) wireCrawls() {
	views := crawlview.Builder{Clock: a.Clock, Users: a.users, PublicURL: a.Settings.PublicURL}
	a.API.Crawls = &crawl.Service{Store: a.crawls, Views: views, Router: a.API.Routes.Router}
	a.API.Memberships = &membership.Service{Store: a.crawls, Views: views}
	a.API.CheckIns = &checkin.Service{Store: a.crawls}
	a.API.Live = live.NewService(a.crawls, views)
	a.API.Races = &race.Service{Store: a.crawls}
	a.API.Golf = &golf.Service{Store: a.crawls}
	a.API.Challenges = &challenge.Service{Store: a.crawls}
	a.API.Results = &results.Service{Store: a.crawls, Views: views}

	a.addJob("finish-overdue-crawls", time.Minute, a.crawls.FinishOverdue)
	a.addJob("expire-positions", 5*time.Minute, a.API.Live.DeleteExpiredPositions)
}
