// Package report takes users' reports of other users, bars and photos, and lets the operator resolve them.
package report

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/bar"
	"hopline/internal/clock"
	"hopline/internal/friend"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/ratelimit"
)

var (
	errTargetNotFound = apperror.NotFound("report_target_not_found", "What you're reporting is no longer here.")

	reportLimit = ratelimit.Limit{
		Name: "report", MaxCount: 30, Window: time.Hour,
		Message: "You've sent a lot of reports. Try again in an hour.",
	}
)

// Service stores and resolves reports.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Create stores a report. A second open report of the same target by the same user replaces the first one's reason
// and details.
func (s *Service) Create(ctx context.Context, reporterID uuid.UUID, input openapi.ReportInput) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := reportLimit.Consume(db, reporterID.String(), now); err != nil {
		return err
	}
	row := model.Report{
		ID: uuid.New(), ReporterID: &reporterID, TargetKind: string(input.TargetKind), TargetID: input.TargetID,
		Reason: string(input.Reason), CreatedAt: now,
	}
	if input.Details != nil {
		row.Details = strings.TrimSpace(*input.Details)
	}
	if err := resolveTarget(db, &row); err != nil {
		return err
	}
	return db.Clauses(clause.OnConflict{
		Columns:     []clause.Column{{Name: "target_kind"}, {Name: "target_id"}, {Name: "reporter_id"}},
		TargetWhere: clause.Where{Exprs: []clause.Expression{gorm.Expr("resolved_at IS NULL")}},
		DoUpdates:   clause.AssignmentColumns([]string{"reason", "details"}),
	}).Create(&row).Error
}

// resolveTarget checks that the reporter can know the target, and sets the user that the report is about. Blocks do
// not apply, since people often block first and report afterwards.
func resolveTarget(db *gorm.DB, row *model.Report) error {
	kind := openapi.ReportTargetKind(row.TargetKind)
	if kind == openapi.ReportTargetKindBar {
		_, err := bar.LoadByID(db, *row.ReporterID, row.TargetID, row.CreatedAt)
		return err
	}
	targetID, err := uuid.Parse(row.TargetID)
	if err != nil {
		return errTargetNotFound
	}

	query := db.Table("users").Select("id")
	if kind == openapi.ReportTargetKindPhoto {
		query = db.Table("photos").Select("user_id").
			Where("user_id IN (?) OR crawl_id IN (SELECT crawl_id FROM participants WHERE user_id = ?)",
				friend.SelectFriendIDs(*row.ReporterID), row.ReporterID)
	}
	var ownerIDs []uuid.UUID
	if err := query.Where("id = ?", targetID).Scan(&ownerIDs).Error; err != nil {
		return fmt.Errorf("load reported %s: %w", kind, err)
	}
	if len(ownerIDs) == 0 {
		return errTargetNotFound
	}
	if ownerIDs[0] == *row.ReporterID {
		return apperror.Invalid("own_account", "You can't report yourself.")
	}
	row.TargetID, row.TargetUserID = targetID.String(), &ownerIDs[0]
	return nil
}
