package crawlview

import (
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
)

// BuildGolfCard returns the scorecard of a golf crawl, with the members who have no score last. It
// returns nil in the other modes.
func BuildGolfCard(crawl *model.Crawl) *openapi.GolfCard {
	if crawl.Mode != model.ModeGolf {
		return nil
	}
	card := &openapi.GolfCard{}
	for _, stop := range crawl.Stops {
		card.TotalPar += stop.Par
	}
	hasRow := map[*model.Participant]bool{}
	for _, standing := range rules.RankGolfers(crawl) {
		hasRow[standing.Participant] = true
		row := openapi.GolfRow{UserID: GetPublicID(standing.Participant), GolfScore: standing.Score, Rank: &standing.Rank}
		for _, hole := range standing.Holes {
			row.Scores = append(row.Scores, openapi.GolfHoleScore{
				StopID: hole.StopID, Sips: hole.Sips, IsSkipped: hole.IsSkipped, IsCorrected: hole.IsOrganiserEntry,
			})
		}
		card.Rows = append(card.Rows, row)
	}
	for _, member := range rules.ListMembers(crawl) {
		if !hasRow[member] {
			card.Rows = append(card.Rows, openapi.GolfRow{UserID: GetPublicID(member), Scores: []openapi.GolfHoleScore{}})
		}
	}
	return card
}
