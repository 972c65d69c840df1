package app

import (
	"hopline/internal/bar"
	"hopline/internal/clue"
	"hopline/internal/generator"
	"hopline/internal/place"
	"hopline/internal/route"
)

func (a *App) wireDiscovery() {
	a.API.Bars = &bar.Service{DB: a.DB, Clock: a.Clock, Users: a.users}
	a.API.Clues = &clue.Service{DB: a.DB, Clock: a.Clock}
	a.API.Places = &place.Service{DB: a.DB, Clock: a.Clock}
	a.API.Routes = route.NewService(a.DB, a.Clock)
}

// wireGenerator runs after wireCrawls.
func (a *App) wireGenerator() {
	a.API.Generator = &generator.Service{DB: a.DB, Clock: a.Clock, Router: a.API.Routes.Router, Crawls: a.API.Crawls}
}
