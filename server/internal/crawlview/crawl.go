// Package crawlview converts a loaded crawl to the API form that one viewer may see.
package crawlview

import (
	"slices"

	"github.com/google/uuid"

	"hopline/internal/clock"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
	"hopline/internal/usersummary"
)

const summaryParticipantCount = 5

// Builder builds the API forms of a crawl.
type Builder struct {
	Clock     clock.Clock
	Users     usersummary.Builder
	PublicURL string
}

// BuildCrawl returns the crawl without what rules.GetVisibility withholds from viewer.
func (b Builder) BuildCrawl(crawl *model.Crawl, viewer *model.Participant) openapi.Crawl {
	visibility := rules.GetVisibility(crawl, viewer)
	view := openapi.Crawl{
		ID:           crawl.ID,
		OrganiserID:  crawl.OrganiserID,
		Title:        crawl.Title,
		Mode:         openapi.CrawlMode(crawl.Mode),
		State:        openapi.CrawlState(crawl.State),
		Version:      crawl.Version,
		StartAt:      crawl.StartAt,
		StartedAt:    crawl.StartedAt,
		FinishedAt:   crawl.FinishedAt,
		Vibe:         (*openapi.Vibe)(crawl.Vibe),
		Generated:    crawl.Generated,
		IsSurprise:   crawl.IsSurprise,
		Stops:        buildStops(crawl, visibility, b.Clock.Now()),
		Participants: b.buildParticipants(crawl, viewer),
		Teams:        BuildTeams(crawl.Teams),
		MyRole:       getRole(crawl, viewer),
		MyStatus:     openapi.ParticipantStatus(viewer.Status),
		MyTeamID:     viewer.TeamID,
		CreatedAt:    crawl.CreatedAt,
		UpdatedAt:    crawl.UpdatedAt,
	}
	if crawl.JoinCode != nil && rules.IsMember(viewer) {
		view.JoinCode, view.JoinURL = crawl.JoinCode, new(b.PublicURL+"/join/"+*crawl.JoinCode)
	}
	if !visibility.HasHiddenStops() {
		view.RouteDistanceM, view.RouteDurationS = crawl.RouteDistanceM, crawl.RouteDurationS
		view.RouteGeometry, view.IsEstimate = crawl.RouteGeometry, crawl.RouteIsEstimate
	}
	return view
}

// BuildSummary returns the crawl's row in viewer's list.
func (b Builder) BuildSummary(crawl *model.Crawl, viewer *model.Participant) openapi.CrawlSummary {
	members := rules.ListMembers(crawl)
	summary := openapi.CrawlSummary{
		ID:               crawl.ID,
		Title:            crawl.Title,
		Mode:             openapi.CrawlMode(crawl.Mode),
		State:            openapi.CrawlState(crawl.State),
		StartAt:          crawl.StartAt,
		FinishedAt:       crawl.FinishedAt,
		IsSurprise:       crawl.IsSurprise,
		StopCount:        len(crawl.Stops),
		ParticipantCount: len(members),
		MyRole:           getRole(crawl, viewer),
		MyStatus:         openapi.ParticipantStatus(viewer.Status),
	}
	for _, member := range members[:min(len(members), summaryParticipantCount)] {
		summary.Participants = append(summary.Participants, b.BuildUser(member))
	}
	if !rules.GetVisibility(crawl, viewer).HasHiddenStops() {
		summary.RouteDistanceM = crawl.RouteDistanceM
	}
	return summary
}

// BuildUser returns the participant's public profile, or the anonymous one of a deleted account.
func (b Builder) BuildUser(participant *model.Participant) openapi.UserSummary {
	if participant.User == nil {
		return usersummary.NewDeleted(participant.ID)
	}
	return b.Users.Build(*participant.User)
}

// GetPublicID returns the id that BuildUser gives the participant.
func GetPublicID(participant *model.Participant) uuid.UUID {
	if participant.UserID == nil {
		return participant.ID
	}
	return *participant.UserID
}

// BuildTeams converts teams to the API form.
func BuildTeams(teams []model.Team) []openapi.Team {
	views := make([]openapi.Team, len(teams))
	for index, team := range teams {
		views[index] = openapi.Team{ID: team.ID, Name: team.Name, Color: openapi.TeamColor(team.Color)}
	}
	return views
}

// BuildSabotage converts a sabotage to the API form.
func BuildSabotage(sabotage *model.Sabotage) openapi.Sabotage {
	return openapi.Sabotage{
		ID: sabotage.ID, FromTeamID: sabotage.FromTeamID, ToTeamID: sabotage.ToTeamID,
		CreatedAt: sabotage.CreatedAt, FrozenUntil: rules.GetFreezeEnd(sabotage),
	}
}

// buildParticipants lists the members, then the open invitations. Only the organiser sees who declined.
func (b Builder) buildParticipants(crawl *model.Crawl, viewer *model.Participant) []openapi.Participant {
	participants := rules.ListMembers(crawl)
	if slices.Contains(rules.ChangeableStates, crawl.State) {
		for index := range crawl.Participants {
			other := &crawl.Participants[index]
			if other.Status == model.StatusInvited || (other.Status == model.StatusDeclined && rules.IsOrganiser(crawl, viewer)) {
				participants = append(participants, other)
			}
		}
	}
	views := make([]openapi.Participant, len(participants))
	for index, participant := range participants {
		views[index] = openapi.Participant{
			User:     b.BuildUser(participant),
			Role:     getRole(crawl, participant),
			Status:   openapi.ParticipantStatus(participant.Status),
			TeamID:   participant.TeamID,
			JoinedAt: participant.JoinedAt,
		}
	}
	return views
}

func getRole(crawl *model.Crawl, participant *model.Participant) openapi.ParticipantRole {
	if rules.IsOrganiser(crawl, participant) {
		return openapi.ParticipantRoleOrganiser
	}
	return openapi.ParticipantRoleMember
}
