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
	// maxNameCount is larger, because several alternate names of one place can match.
	maxNameCount = 200
	// localBarRadiusM bounds the bars that match by a later word or with a typo, which no index serves.
	localBarRadiusM = 15_000
)

// A score is the sum of three parts, each in orders of magnitude of population:
//   - match: up to 3 when exact, 1 for a prefix, 0 for a prefix of an alternate name, and -1 for a
//     typo or a short alternate name;
//   - size: the logarithm of the population, at least 3.5;
//   - nearness: up to 3, and half of that at about 30 km.
//
// A frequent prefix such as "san" matches thousands of names, so only the best are joined to their rows.
const rankingSQL = `
	WITH best_names AS (
		SELECT id, is_bar, match_score + log(greatest(population, 3000)::float8) + coalesce(
			3 / (1 + 3.7 * (point(@lon_scale * least(abs(lon - @lon), 360 - abs(lon - @lon)), lat) <-> point(0, @lat))), 0) AS score
		FROM (
			SELECT *, false AS is_bar FROM (%s) AS place_matches
			UNION ALL
			SELECT *, true FROM (%s) AS bar_matches
		) AS matches
		ORDER BY score DESC, id LIMIT @name_limit
	), best AS (
		SELECT id, is_bar, max(score) AS score FROM best_names GROUP BY id, is_bar ORDER BY score DESC, id LIMIT @limit
	)
	SELECT details.* FROM best, LATERAL (
		SELECT id, kind, name, region, country, lat, lon FROM places WHERE id = best.id AND NOT is_bar
		UNION ALL
		SELECT id, 'bar', name, '', '', lat, lon FROM bars WHERE id = best.id AND is_bar
	) AS details
	ORDER BY score DESC, best.id`

const placePrefixSQL = `
	SELECT place_id AS id, population, lat, lon, CASE
		WHEN NOT (is_primary OR @allows_alternate_prefix) THEN -1
		WHEN search_name = @name THEN CAST(@exact_score AS float8)
		WHEN is_primary THEN 1
		ELSE 0
	END AS match_score
	FROM place_names
	WHERE search_name >= @name AND search_name < @name_end AND (is_primary OR search_name = @name OR @allows_alternate_prefix)`

// placeTypoSQL is skipped for a prefix of @name_limit names, which is no typo and has the widest ranges to scan.
const placeTypoSQL = `
	UNION ALL
	SELECT place_id, population, lat, lon, -1 FROM place_names
	WHERE (length(search_name) IN @lengths AND search_name >= @head AND search_name < @head_end
			OR length(search_name) IN @lengths AND reverse(search_name) >= @reversed_tail AND reverse(search_name) < @reversed_tail_end
			OR search_name = @swapped)
		AND NOT EXISTS (SELECT FROM place_names WHERE search_name >= @name AND search_name < @name_end OFFSET @name_limit - 1)
		AND search_name LIKE ANY (string_to_array(@patterns, '|'))`

const barPrefixSQL = `
	(SELECT id, 0, lat, lon, CASE WHEN search_name = @name THEN CAST(@exact_score AS float8) ELSE 1 END AS match_score FROM bars
	WHERE search_name >= @name AND search_name < @name_end AND @is_discoverable
	ORDER BY search_name LIMIT 200)`

const localBarSQL = `
	UNION ALL
	SELECT id, 0, lat, lon, CASE WHEN ' ' || search_name LIKE @word_prefix THEN 1 ELSE -1 END FROM bars
	WHERE @is_local AND @is_discoverable AND (' ' || search_name LIKE @word_prefix %s)`

const localBarTypoSQL = `
	OR (strpos(search_name, @head) > 0 OR strpos(search_name, @tail) > 0 OR strpos(search_name, @swapped) > 0)
		AND ' ' || search_name || ' ' LIKE ANY (string_to_array(@word_patterns, '|'))`

// loadMatches returns the best places and bars for query. A bar's row has no region or country.
func loadMatches(db *gorm.DB, viewerID uuid.UUID, query searchQuery, origin *geo.Point) ([]model.Place, error) {
	name := string(query.name)
	values := map[string]any{
		"name": name, "name_end": getPrefixEnd(name), "is_discoverable": bar.MatchDiscoverable(viewerID),
		"lat": nil, "lon": nil, "lon_scale": nil, "limit": maxMatchCount, "name_limit": maxNameCount,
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
		values["tail"], values["swapped"] = tail, swapped
		values["lengths"] = []int{len(query.name) - 1, len(query.name), len(query.name) + 1}
		values["patterns"] = strings.Join(patterns, "|")
		values["word_patterns"] = "% " + strings.Join(patterns, " %|% ") + " %"
	}
	if origin != nil {
		barSQL += fmt.Sprintf(localBarSQL, barTypoSQL)
		values["lat"], values["lon"], values["is_local"] = origin.Lat, origin.Lon, bar.MatchNear(localBarRadiusM, *origin)
		values["lon_scale"] = geo.LonScale(origin.Lat)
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
