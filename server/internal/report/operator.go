package report

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/account"
	"hopline/internal/model"
	"hopline/internal/openapi"
)

// The operator's resolutions of a report.
const (
	// ResolutionDismiss leaves the target as it is.
	ResolutionDismiss = "dismiss"
	// ResolutionRemove deletes a reported photo or hides a reported bar.
	ResolutionRemove = "remove"
	// ResolutionDeleteAccount deletes a reported user's account, which cannot be undone.
	ResolutionDeleteAccount = "delete-account"
)

// OpenReport is an unresolved report with the names that the operator needs to judge it.
type OpenReport struct {
	model.Report
	// ReporterUsername is empty after the reporter has deleted their account.
	ReporterUsername string
	TargetUsername   string
	// TargetText is a bar's name, a photo's caption or a user's display name.
	TargetText string
	// StorageKey locates the reported photo or the reported user's avatar in the object store.
	StorageKey string
}

// ListOpen returns the unresolved reports, oldest first.
func (s *Service) ListOpen(ctx context.Context) ([]OpenReport, error) {
	var reports []OpenReport
	err := s.DB.WithContext(ctx).Raw(`
		SELECT reports.*, reporter.username AS reporter_username, target.username AS target_username,
		       CASE target_kind WHEN 'user' THEN target.display_name ELSE coalesce(bars.name, photos.caption) END AS target_text,
		       CASE target_kind WHEN 'user' THEN target.avatar_key ELSE photos.storage_key END AS storage_key
		FROM reports
		LEFT JOIN users AS reporter ON reporter.id = reporter_id
		LEFT JOIN users AS target ON target.id = target_user_id
		LEFT JOIN bars ON target_kind = 'bar' AND bars.id = target_id
		LEFT JOIN photos ON photos.id = CASE target_kind WHEN 'photo' THEN target_id::uuid END
		WHERE resolved_at IS NULL ORDER BY reports.created_at, reports.id`).Scan(&reports).Error
	if err != nil {
		return nil, fmt.Errorf("load open reports: %w", err)
	}
	return reports, nil
}

// Resolve applies resolution to the target of an open report, and closes every open report of that target. It
// returns the number of reports closed.
func (s *Service) Resolve(ctx context.Context, reportID uuid.UUID, resolution string) (closedCount int64, err error) {
	now := s.Clock.Now()
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var row model.Report
		err := tx.Clauses(clause.Locking{Strength: "UPDATE"}).Take(&row, "id = ? AND resolved_at IS NULL", reportID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return fmt.Errorf("no open report has the id %s", reportID)
		}
		if err != nil {
			return fmt.Errorf("load report %s: %w", reportID, err)
		}
		if removal := getRemovalResolution(row); resolution != ResolutionDismiss && resolution != removal {
			return fmt.Errorf("action is %q, expected %s or %s for a reported %s", resolution, ResolutionDismiss, removal, row.TargetKind)
		}
		update := tx.Model(&model.Report{}).
			Where("target_kind = ? AND target_id = ? AND resolved_at IS NULL", row.TargetKind, row.TargetID).
			Updates(model.Report{Resolution: &resolution, ResolvedAt: &now})
		closedCount = update.RowsAffected
		if update.Error != nil || resolution == ResolutionDismiss {
			return update.Error
		}
		return removeTarget(tx, row, now)
	})
	return closedCount, err
}

func getRemovalResolution(row model.Report) string {
	if openapi.ReportTargetKind(row.TargetKind) == openapi.ReportTargetKindUser {
		return ResolutionDeleteAccount
	}
	return ResolutionRemove
}

func removeTarget(tx *gorm.DB, row model.Report, now time.Time) error {
	switch openapi.ReportTargetKind(row.TargetKind) {
	case openapi.ReportTargetKindUser:
		return account.DeleteUser(tx, *row.TargetUserID, now)
	case openapi.ReportTargetKindPhoto:
		return tx.Delete(&model.Photo{}, "id = ?", row.TargetID).Error
	default:
		return tx.Model(&model.Bar{}).Where("id = ?", row.TargetID).Update("is_hidden", true).Error
	}
}
