package app

func (a *App) wireDiscovery() {}

// wireGenerator runs after wireCrawls.
func (a *App) wireGenerator() {}
