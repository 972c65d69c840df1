package app

func (a *App) wireAccounts() {}

// wireActivity runs last, so it can use every other service.
func (a *App) wireActivity() {}
