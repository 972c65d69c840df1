package bar

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/model"
	"hopline/internal/visibility"
)

var errNotFound = apperror.NotFound("bar_not_found", "We can't find that bar.")

// LoadByIDs returns the bars in the order of barIDs. It fails with bar_not_found when one does not
// exist or is an unconfirmed user-added bar that viewerID has no connection with.
func LoadByIDs(db *gorm.DB, viewerID uuid.UUID, barIDs []string, now time.Time) ([]model.Bar, error) {
	var rows []model.Bar
	if err := db.Where("id IN ?", barIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load bars: %w", err)
	}

	bars := make([]model.Bar, len(barIDs))
	var restrictedIDs []string
	for index, barID := range barIDs {
		rowIndex := slices.IndexFunc(rows, func(row model.Bar) bool { return row.ID == barID })
		if rowIndex < 0 {
			return nil, errNotFound
		}
		row := rows[rowIndex]
		bars[index] = row
		if !row.IsPublic && (row.CreatedBy == nil || *row.CreatedBy != viewerID) {
			restrictedIDs = append(restrictedIDs, barID)
		}
	}
	if len(restrictedIDs) > 0 {
		if err := checkAccess(db, viewerID, restrictedIDs, now); err != nil {
			return nil, err
		}
	}
	return bars, nil
}

// LoadByID is LoadByIDs for one bar.
func LoadByID(db *gorm.DB, viewerID uuid.UUID, barID string, now time.Time) (model.Bar, error) {
	bars, err := LoadByIDs(db, viewerID, []string{barID}, now)
	if err != nil {
		return model.Bar{}, err
	}
	return bars[0], nil
}

// checkAccess requires that viewerID has checked in at each bar or can see it as a stop of a crawl.
func checkAccess(db *gorm.DB, viewerID uuid.UUID, barIDs []string, now time.Time) error {
	filter, err := visibility.LoadFilter(db, viewerID, now)
	if err != nil {
		return err
	}
	var accesses []struct {
		BarID  string
		StopID uuid.NullUUID
	}
	err = db.Raw(`
		SELECT stops.bar_id, stops.id AS stop_id
		FROM stops
		JOIN crawls ON crawls.id = stops.crawl_id
		JOIN participants ON participants.crawl_id = crawls.id AND participants.user_id = @viewer
		WHERE stops.bar_id IN @bars AND participants.status IN ('invited', 'joined', 'withdrawn')
			AND (crawls.state <> 'draft' OR crawls.organiser_id = @viewer)
		UNION
		SELECT bar_id, NULL FROM check_ins WHERE user_id = @viewer AND bar_id IN @bars`,
		map[string]any{"viewer": viewerID, "bars": barIDs},
	).Scan(&accesses).Error
	if err != nil {
		return fmt.Errorf("load access to user-added bars: %w", err)
	}

	isAccessible := map[string]bool{}
	for _, access := range accesses {
		if !slices.Contains(filter.HiddenStopIDs, access.StopID.UUID) {
			isAccessible[access.BarID] = true
		}
	}
	if slices.ContainsFunc(barIDs, func(barID string) bool { return !isAccessible[barID] }) {
		return errNotFound
	}
	return nil
}
