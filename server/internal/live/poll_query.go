package live

import (
	"context"
	"database/sql"

	"github.com/google/uuid"

	"hopline/internal/openapi"
)

// pollKey names one user's poll of one crawl.
type pollKey struct {
	crawlID uuid.UUID
	userID  uuid.UUID
}

// pollData is what every poll reads from the database.
type pollData struct {
	revision int64
	// friendPositions is not yet filtered by the user's membership or team.
	friendPositions []openapi.Position
}

// The subselects hide the arrays' length from the planner, which would otherwise plan each batch anew.
const pollSQL = `
	SELECT poll.number, crawls.revision, friend.user_id, friend.lat, friend.lon, friend.recorded_at
	FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[])) WITH ORDINALITY AS poll (crawl_id, user_id, number)
	JOIN crawls ON crawls.id = poll.crawl_id
	LEFT JOIN LATERAL (
		SELECT * FROM positions
		WHERE crawl_id = poll.crawl_id AND recorded_at > $3
			AND user_id IN (SELECT friend_id FROM friend_pairs WHERE user_id = poll.user_id)
		ORDER BY user_id
	) AS friend ON true`

// loadPollData omits the keys whose crawl does not exist. It serves every poll, so it skips GORM's
// statement building and reflection.
func (s *Service) loadPollData(ctx context.Context, keys []pollKey) (map[pollKey]pollData, error) {
	crawlIDs, userIDs := make([]uuid.UUID, len(keys)), make([]uuid.UUID, len(keys))
	for index, key := range keys {
		crawlIDs[index], userIDs[index] = key.crawlID, key.userID
	}
	rows, err := s.store.DB.ConnPool.QueryContext(ctx, pollSQL, crawlIDs, userIDs, s.store.Clock.Now().Add(-maxPositionAge))
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	dataByKey := make(map[pollKey]pollData, len(keys))
	var number, revision int64
	var friendID uuid.NullUUID
	var lat, lon sql.NullFloat64
	var recordedAt sql.NullTime
	for rows.Next() {
		if err := rows.Scan(&number, &revision, &friendID, &lat, &lon, &recordedAt); err != nil {
			return nil, err
		}
		key := keys[number-1]
		data := pollData{revision: revision, friendPositions: dataByKey[key].friendPositions}
		if friendID.Valid {
			position := openapi.Position{UserID: friendID.UUID, Lat: lat.Float64, Lon: lon.Float64, UnixTime: recordedAt.Time.Unix()}
			data.friendPositions = append(data.friendPositions, position)
		}
		dataByKey[key] = data
	}
	return dataByKey, rows.Err()
}
