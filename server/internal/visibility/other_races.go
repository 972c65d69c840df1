package visibility

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/rules"
)

// otherRaces covers the live races in which the viewer has no participant row. The viewer can still
// join them, so they see what rules.GetVisibility shows a member without a team: only the meeting
// point. Friends can be in hundreds of such races, so these are tested in SQL instead of loaded.
// Each condition tests the row's time first, which spares all but recent rows the subquery.
type otherRaces struct {
	viewerID     uuid.UUID
	startedAfter time.Time
}

// matchHiddenStop is a condition on the aliases race and stop.
func (o otherRaces) matchHiddenStop() clause.Expr {
	return gorm.Expr(`race.mode = 'race' AND race.state = 'live' AND race.started_at > ?
		AND stop.crawl_id = race.id AND stop.position > 0
		AND NOT EXISTS (SELECT FROM participants AS own WHERE own.crawl_id = race.id AND own.user_id = ?)`,
		o.startedAfter, o.viewerID)
}

func (o otherRaces) matchCheckIns(table string) clause.Expr {
	// A check-in from up to one cooldown before Start can be linked to a stop.
	return gorm.Expr(fmt.Sprintf(`(%[1]s.occurred_at < ? OR NOT EXISTS (
		SELECT FROM participants AS racer JOIN crawls AS race ON race.id = racer.crawl_id, stops AS stop
		WHERE racer.user_id = %[1]s.user_id AND racer.finished_at IS NULL AND stop.bar_id = %[1]s.bar_id
			AND (%[1]s.occurred_at >= race.started_at OR %[1]s.crawl_id = race.id) AND ?))`, table),
		o.startedAfter.Add(-rules.Cooldown), o.matchHiddenStop())
}

func (o otherRaces) matchPhotos(table string) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`(%[1]s.created_at < ? OR NOT EXISTS (
		SELECT FROM crawls AS race, stops AS stop
		WHERE race.id = %[1]s.crawl_id AND (stop.id = %[1]s.stop_id OR stop.bar_id = %[1]s.bar_id) AND ?))`, table),
		o.startedAfter, o.matchHiddenStop())
}
