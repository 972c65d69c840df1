// Package dataexport collects what is stored about a user into one JSON document.
package dataexport

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/account"
	"hopline/internal/clock"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/photo"
	"hopline/internal/ratelimit"
	"hopline/internal/visibility"
)

var exportLimit = ratelimit.Limit{
	Name: "data_export", MaxCount: 20, Window: time.Hour,
	Message: "You've exported your data several times. Try again in an hour.",
}

// sectionQueries maps each property of the export to the query of its rows.
var sectionQueries = map[string]string{
	"sessions": `SELECT created_at AS "createdAt", expires_at AS "expiresAt" FROM sessions WHERE user_id = @user ORDER BY created_at`,

	"appleIdentities": `SELECT subject FROM apple_identities WHERE user_id = @user`,

	"friendships": `
		SELECT username, status, addressee_id = @user AS "isIncoming", friendships.created_at AS "createdAt"
		FROM friendships JOIN users ON users.id IN (requester_id, addressee_id) AND users.id <> @user
		WHERE @user IN (requester_id, addressee_id) AND status <> 'declined' ORDER BY username`,

	"blockedUsers": `
		SELECT username, blocks.created_at AS "createdAt"
		FROM blocks JOIN users ON users.id = blocked_id WHERE blocker_id = @user ORDER BY username`,

	"checkIns": `
		SELECT bar_id AS "barId", name AS "barName", crawl_id AS "crawlId", check_ins.lat, check_ins.lon,
		       accuracy_m AS "accuracyM", occurred_at AS "occurredAt"
		FROM check_ins JOIN bars ON bars.id = bar_id WHERE user_id = @user ORDER BY occurred_at`,

	"points": `
		SELECT reason, points, crawl_id AS "crawlId", created_at AS "createdAt"
		FROM point_events WHERE user_id = @user ORDER BY created_at`,

	"favourites": `
		SELECT bar_id AS "barId", name AS "barName", created_at AS "createdAt"
		FROM favourites JOIN bars ON bars.id = bar_id WHERE user_id = @user ORDER BY created_at`,

	"tagVotes": `SELECT bar_id AS "barId", tag, created_at AS "createdAt" FROM tag_votes WHERE user_id = @user ORDER BY created_at`,

	"addedBars": `SELECT id, name, kind, lat, lon FROM bars WHERE created_by = @user ORDER BY id`,

	"crawls": `
		SELECT crawls.id, title, mode, state, start_at AS "startAt", organiser_id = @user AS "isOrganiser", status,
		       (SELECT name FROM teams WHERE id = team_id) AS "teamName", is_winner AS "isWinner", golf_score AS "golfScore"
		FROM participants JOIN crawls ON crawls.id = crawl_id
		WHERE user_id = @user AND (state <> 'draft' OR organiser_id = @user) ORDER BY start_at`,

	"organisedStops": `
		SELECT crawl_id AS "crawlId", position + 1 AS "order", bar_id AS "barId", name AS "barName", minutes, par, clue,
		       challenge_text AS "challengeText"
		FROM stops JOIN crawls ON crawls.id = crawl_id JOIN bars ON bars.id = bar_id
		WHERE organiser_id = @user AND stops.id NOT IN @hidden_stops ORDER BY start_at, crawl_id, position`,

	"golfScores": `
		SELECT golf_scores.crawl_id AS "crawlId", stop_id AS "stopId", sips, occurred_at AS "occurredAt"
		FROM golf_scores JOIN participants ON participants.id = participant_id WHERE user_id = @user ORDER BY occurred_at`,

	"challenges": `
		SELECT challenge_completions.crawl_id AS "crawlId", stop_id AS "stopId", occurred_at AS "occurredAt"
		FROM challenge_completions JOIN participants ON participants.id = participant_id WHERE user_id = @user ORDER BY occurred_at`,

	"sabotages": `
		SELECT sabotages.crawl_id AS "crawlId", kind, sabotages.created_at AS "createdAt"
		FROM sabotages JOIN participants ON participants.id = participant_id WHERE user_id = @user ORDER BY sabotages.created_at`,

	"positions": `SELECT crawl_id AS "crawlId", lat, lon, recorded_at AS "recordedAt" FROM positions WHERE user_id = @user`,

	"rollCallEntries": `SELECT crawl_id AS "crawlId", status, updated_at AS "updatedAt" FROM roll_call_entries WHERE user_id = @user`,

	"notifications": `
		SELECT kind, concat_ws(' ', display_name, text) AS text, notifications.created_at AS "createdAt"
		FROM notifications LEFT JOIN users ON users.id = actor_id WHERE user_id = @user ORDER BY notifications.created_at`,

	"reports": `
		SELECT target_kind AS "targetKind", reason, details, created_at AS "createdAt"
		FROM reports WHERE reporter_id = @user ORDER BY created_at`,
}

// Service builds exports.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Accounts *account.Service
	Photos   *photo.Service
}

// Build returns userID's profile and records, without the stops that are hidden from them.
func (s *Service) Build(ctx context.Context, userID uuid.UUID) (openapi.DataExport, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := exportLimit.Consume(db, userID.String(), now); err != nil {
		return nil, err
	}
	profile, err := s.Accounts.GetMe(ctx, userID)
	if err != nil {
		return nil, err
	}
	export := openapi.DataExport{"exportedAt": now, "profile": profile}
	// One snapshot keeps a stop that is added meanwhile from escaping the filter.
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := addSections(tx, export, userID, now); err != nil {
			return err
		}
		export["photos"], err = s.loadPhotos(tx, userID)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return export, err
}

func addSections(tx *gorm.DB, export openapi.DataExport, userID uuid.UUID, now time.Time) error {
	filter, err := visibility.LoadFilter(tx, userID, now)
	if err != nil {
		return err
	}
	// uuid.Nil keeps the list non-empty: NOT IN (NULL) would match no row.
	arguments := map[string]any{"user": userID, "hidden_stops": append([]uuid.UUID{uuid.Nil}, filter.HiddenStopIDs...)}
	for name, query := range sectionQueries {
		var rows string
		err := tx.Raw("SELECT coalesce(json_agg(section), '[]') FROM ("+query+") AS section", arguments).Row().Scan(&rows)
		if err != nil {
			return fmt.Errorf("export %s: %w", name, err)
		}
		export[name] = json.RawMessage(rows)
	}
	return nil
}

func (s *Service) loadPhotos(tx *gorm.DB, userID uuid.UUID) ([]openapi.Photo, error) {
	var rows []model.Photo
	if err := tx.Scopes(photo.PreloadDetails).Where("user_id = ?", userID).Order("created_at").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("export photos: %w", err)
	}
	photos := make([]openapi.Photo, len(rows))
	for index, row := range rows {
		photos[index] = s.Photos.Build(row)
	}
	return photos, nil
}
