package app

func (a *App) wireCrawls() {}
