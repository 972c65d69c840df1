package main

import (
	"context"

	"hopline/internal/app"
	"hopline/internal/model"
)

// loadDemoData fills a database that has no users yet.
func loadDemoData(ctx context.Context, server *app.App) error {
	db := server.DB.WithContext(ctx)
	var userCount int64
	if err := db.Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	userIDs, err := createDemoUsers(db, server.Clock.Now())
	if err != nil {
		return err
	}
	return createDemoCrawls(ctx, server, userIDs)
}
