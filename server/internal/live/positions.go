package live

import (
	"context"
	"database/sql"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

const (
	// maxPositionAge is the age from which a position is neither shown nor kept.
	maxPositionAge = 30 * time.Minute
	// coordinateScale rounds a coordinate to 5 decimals, about a metre.
	coordinateScale = 1e5
)

// UpdatePosition stores the position of a member of a live crawl who shares their location.
func (s *Service) UpdatePosition(ctx context.Context, userID, crawlID uuid.UUID, input openapi.PositionInput) error {
	now := s.store.Clock.Now()
	result := s.store.DB.WithContext(ctx).Exec(`
		INSERT INTO positions (crawl_id, user_id, lat, lon, recorded_at)
		SELECT crawls.id, users.id, ?, ?, ?
		FROM participants
		JOIN crawls ON crawls.id = participants.crawl_id AND crawls.state = 'live' AND crawls.started_at > ?
		JOIN users ON users.id = participants.user_id AND users.share_location
		WHERE participants.crawl_id = ? AND participants.user_id = ? AND participants.status IN ?
		ON CONFLICT (crawl_id, user_id) DO UPDATE SET lat = excluded.lat, lon = excluded.lon, recorded_at = excluded.recorded_at`,
		roundCoordinate(input.Lat), roundCoordinate(input.Lon), now,
		now.Add(-rules.MaxLiveDuration), crawlID, userID, model.MemberStatuses)
	if result.Error != nil {
		return fmt.Errorf("store a position in crawl %s: %w", crawlID, result.Error)
	}
	if result.RowsAffected == 0 {
		return s.explainRefusedPosition(ctx, userID, crawlID)
	}
	return nil
}

// DeleteExpiredPositions removes the positions older than maxPositionAge.
func (s *Service) DeleteExpiredPositions(ctx context.Context) error {
	return s.store.DB.WithContext(ctx).Where("recorded_at <= ?", s.store.Clock.Now().Add(-maxPositionAge)).Delete(&model.Position{}).Error
}

func (s *Service) explainRefusedPosition(ctx context.Context, userID, crawlID uuid.UUID) error {
	crawl, err := s.store.Load(ctx, crawlID)
	if err != nil {
		return err
	}
	if _, err := rules.RequireMember(crawl, userID); err != nil {
		return err
	}
	if err := rules.RequireState(crawl, model.StateLive); err != nil {
		return err
	}
	return apperror.Conflict("sharing_off", "Turn on location sharing to show your friends where you are.")
}

// loadRevisionAndPositions returns the crawl's revision and the positions of userID's friends who
// share theirs. The caller checks that userID is a member. It runs on every poll, so it skips
// GORM's statement building and reflection.
func (s *Service) loadRevisionAndPositions(ctx context.Context, userID, crawlID uuid.UUID, now time.Time) (int64, []openapi.Position, error) {
	rows, err := s.store.DB.ConnPool.QueryContext(ctx, `
		SELECT crawls.revision, positions.user_id, positions.lat, positions.lon, positions.recorded_at
		FROM crawls
		LEFT JOIN positions ON positions.crawl_id = crawls.id AND positions.recorded_at > $3
			AND positions.user_id IN (SELECT friend_id FROM friend_pairs WHERE user_id = $2)
			AND (SELECT share_location FROM users WHERE users.id = positions.user_id)
		WHERE crawls.id = $1
		ORDER BY positions.user_id`,
		crawlID, userID, now.Add(-maxPositionAge))
	if err != nil {
		return 0, nil, fmt.Errorf("poll crawl %s: %w", crawlID, err)
	}
	defer rows.Close()

	var revision int64
	var positions []openapi.Position
	isFound := false
	for rows.Next() {
		var friendID uuid.NullUUID
		var lat, lon sql.NullFloat64
		var recordedAt sql.NullTime
		if err := rows.Scan(&revision, &friendID, &lat, &lon, &recordedAt); err != nil {
			return 0, nil, err
		}
		isFound = true
		if friendID.Valid {
			positions = append(positions, openapi.Position{UserID: friendID.UUID, Lat: lat.Float64, Lon: lon.Float64, UnixTime: recordedAt.Time.Unix()})
		}
	}
	if rows.Err() == nil && !isFound {
		return 0, nil, rules.ErrCrawlNotFound
	}
	return revision, positions, rows.Err()
}

// filterPositions keeps the positions of members who are not the viewer's rivals, while the crawl is live.
func (v viewerState) filterPositions(positions []openapi.Position) []openapi.Position {
	visible := make([]openapi.Position, 0, len(positions))
	for _, position := range positions {
		other := rules.FindParticipant(v.crawl, position.UserID)
		if v.crawl.State == model.StateLive && other != nil && rules.IsMember(other) && !v.visibility.IsRival(other) {
			visible = append(visible, position)
		}
	}
	return visible
}

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*coordinateScale) / coordinateScale
}
