package app

func (a *App) wirePhotos() {}
