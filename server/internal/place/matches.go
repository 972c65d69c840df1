package place

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/bar"
	"hopline/internal/geo"
	"hopline/internal/model"
)

const (
	maxMatchCount = 40
	// localBarRadiusM bounds the bars that match by a later word or with a typo, which no index serves.
	localBarRadiusM = 15_000
)

// A score is the sum of three parts, each in orders of magnitude of population:
//   - match: up to 3 when exact, 1 for a prefix, 0 for a prefix of an alternate name, -1 for a typo;
//   - size: the logarithm of the population, at least 3.5;
//   - nearness: up to 3, and half of that at about 30 km.
//
// The lateral join keeps the planner from scanning every place for a frequent prefix such as "san".
const rankingSQL = `
	SELECT id, kind, name, region, country, lat, lon FROM (
		SELECT *, match_score + log(greatest(population, 3000)::float8) + coalesce(
			3 / (1 + 3.7 * sqrt((lat - @lat)^2 + (cosd(lat) * least(abs(lon - @lon), 360 - abs(lon - @lon)))^2)), 0) AS score
		FROM (
			SELECT places.id, kind, name, region, country, lat, lon, population, match_score
			FROM (SELECT place_id, max(match_score) AS match_score FROM (%s) AS names GROUP BY place_id) AS best_names
			CROSS JOIN LATERAL (SELECT * FROM places WHERE id = place_id LIMIT 1) AS places
			UNION ALL
			SELECT id, 'bar', name, '', '', lat, lon, 0, max(match_score) FROM (%s) AS matched_bars GROUP BY id, name, lat, lon
		) AS matches
	) AS scored
	ORDER BY score DESC, id LIMIT @limit`

const placePrefixSQL = `
	SELECT place_id, CASE WHEN search_name = @name THEN CAST(@exact_score AS float8) WHEN is_primary THEN 1 ELSE 0 END AS match_score
	FROM place_names
	WHERE search_name >= @name AND search_name < @name_end AND (is_primary OR search_name = @name OR @allows_alternate_prefix)`

const placeTypoSQL = `
	UNION ALL
	SELECT place_id, -1 FROM place_names
	WHERE (search_name >= @head AND search_name < @head_end
			OR reverse(search_name) >= @reversed_tail AND reverse(search_name) < @reversed_tail_end
			OR search_name = @swapped)
		AND abs(length(search_name) - @length) <= 1
		AND search_name LIKE ANY (string_to_array(@patterns, '|'))`

const barPrefixSQL = `
	(SELECT id, name, lat, lon, CASE WHEN search_name = @name THEN CAST(@exact_score AS float8) ELSE 1 END AS match_score FROM bars
	WHERE search_name >= @name AND search_name < @name_end AND @is_discoverable
	ORDER BY search_name LIMIT 200)`

const localBarSQL = `
	UNION ALL
	SELECT id, name, lat, lon, CASE WHEN ' ' || search_name LIKE @word_prefix THEN 1 ELSE -1 END FROM bars
	WHERE @is_local AND @is_discoverable AND (' ' || search_name LIKE @word_prefix %s)`

const localBarTypoSQL = `
	OR (strpos(search_name, @head) > 0 OR strpos(search_name, @tail) > 0 OR strpos(search_name, @swapped) > 0)
		AND ' ' || search_name || ' ' LIKE ANY (string_to_array(@word_patterns, '|'))`

// loadMatches returns the best places and bars for query. A bar's row has no region or country.
func loadMatches(db *gorm.DB, viewerID uuid.UUID, query searchQuery, origin *geo.Point) ([]model.Place, error) {
	name := string(query.name)
	values := map[string]any{
		"name": name, "name_end": getPrefixEnd(name), "is_discoverable": bar.MatchDiscoverable(viewerID),
		"lat": nil, "lon": nil, "limit": maxMatchCount,
		"allows_alternate_prefix": len(name) >= minAlternatePrefixBytes,
		// A short query is more likely the start of a name than a whole one.
		"exact_score": min(3, float64(len(name))/2),
	}
	if len(name) < minPrefixBytes {
		values["name_end"] = name + " "
	}
	placeSQL, barSQL, barTypoSQL := placePrefixSQL, barPrefixSQL, ""

	if query.allowsTypo() {
		placeSQL, barTypoSQL = placeSQL+placeTypoSQL, localBarTypoSQL
		head, tail, swapped := query.splitName()
		patterns := query.listTypoPatterns()
		values["head"], values["head_end"] = head, getPrefixEnd(head)
		values["reversed_tail"], values["reversed_tail_end"] = reverseString(tail), getPrefixEnd(reverseString(tail))
		values["tail"], values["swapped"], values["length"] = tail, swapped, len(query.name)
		values["patterns"] = strings.Join(patterns, "|")
		values["word_patterns"] = "% " + strings.Join(patterns, " %|% ") + " %"
	}
	if origin != nil {
		barSQL += fmt.Sprintf(localBarSQL, barTypoSQL)
		values["lat"], values["lon"], values["is_local"] = origin.Lat, origin.Lon, bar.MatchNear(localBarRadiusM, *origin)
		// Scripts without spaces, such as Japanese, have no word starts to match.
		values["word_prefix"] = "% " + name + "%"
		if len(name) >= 3*len(query.name) {
			values["word_prefix"] = "%" + name + "%"
		}
	}

	var matches []model.Place
	if err := db.Raw(fmt.Sprintf(rankingSQL, placeSQL, barSQL), values).Scan(&matches).Error; err != nil {
		return nil, fmt.Errorf("search places: %w", err)
	}
	return matches, nil
}
