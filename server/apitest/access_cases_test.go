package apitest

import (
	"github.com/google/uuid"

	"hopline/internal/appleauth/appletest"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

// accessCases has one row for each operationId.
var accessCases = map[string]accessCase{
	"getHealth":         {expected: public},
	"checkReachability": {expected: public},

	"checkAge":         {expected: public, buildBody: useBody(fields{"birthDate": "1990-04-01", "country": "FI"})},
	"requestEmailCode": {expected: public, buildBody: func(s *scenario) fields { return fields{"email": s.stranger.Email} }},
	"verifyEmailCode":  {expected: public, buildBody: buildVerificationInput},
	"signInWithApple":  {expected: public, buildBody: buildAppleInput},
	"signUp":           {expected: public, buildBody: buildSignUpInput},
	"signOut":          {expected: anyUser},

	"getMe":          {expected: anyUser},
	"updateMe":       {expected: anyUser, buildBody: useBody(fields{"displayName": "New name"})},
	"deleteMe":       {expected: anyUser, stage: liveRace},
	"uploadAvatar":   {expected: anyUser},
	"deleteAvatar":   {expected: anyUser},
	"exportMyData":   {expected: anyUser, stage: liveRace},
	"getMyStats":     {expected: anyUser},
	"listMyCheckIns": {expected: anyUser},

	"listFavourites":  {expected: anyUser},
	"listBars":        {expected: anyUser, query: "lat=60.17&lon=24.94&radius=500"},
	"addBar":          {expected: anyUser, buildBody: buildBarInput},
	"getBar":          {expected: anyUser},
	"addFavourite":    {expected: anyUser},
	"removeFavourite": {expected: anyUser},
	"addTagVote":      {expected: statuses{401, 403, 403, 403, success, success}, prepare: checkInParticipants},
	"removeTagVote":   {expected: anyUser},
	"searchPlaces":    {expected: anyUser, query: "q=helsinki&lat=60.17&lon=24.94"},
	"computeRoute":    {expected: anyUser, buildBody: buildBarIDsInput},
	"draftClues":      {expected: anyUser, buildBody: buildBarIDsInput},
	"generateCrawl":   {expected: anyUser, buildBody: buildGeneratorInput},

	"listCrawls":     {expected: anyUser, stage: upcomingRace},
	"createCrawl":    {expected: anyUser, buildBody: func(s *scenario) fields { return s.buildCrawlInput("race") }},
	"getCrawl":       {expected: participants, stage: upcomingRace},
	"updateCrawl":    {expected: organiserOnly, stage: upcomingRace, buildBody: buildCrawlUpdate},
	"deleteCrawl":    {expected: ownerOnly, stage: draftCrawl, prepare: inviteFriend},
	"publishCrawl":   {expected: ownerOnly, stage: draftCrawl, prepare: inviteFriend},
	"startCrawl":     {expected: organiserOnly, stage: upcomingRace},
	"endCrawl":       {expected: organiserOnly, stage: liveRace},
	"cancelCrawl":    {expected: organiserOnly, stage: upcomingRace},
	"rematchCrawl":   {expected: participants, stage: finishedGolf},
	"exportCalendar": {expected: participants, stage: upcomingRace},
	"addStop":        {expected: organiserOnly, stage: liveRace, buildBody: buildOtherBarInput},
	"dropStop":       {expected: organiserOnly, stage: liveRace},
	"replaceStopBar": {expected: organiserOnly, stage: liveRace, buildBody: buildOtherBarInput},
	"reorderStops":   {expected: organiserOnly, stage: liveGolf, buildBody: buildStopOrderInput},

	"joinCrawl":             {expected: statuses{401, success, 403, success, success, success}, stage: upcomingRace, buildBody: buildJoinInput},
	"previewJoinCode":       {expected: statuses{401, success, 403, success, success, success}, stage: upcomingRace},
	"renewJoinCode":         {expected: organiserOnly, stage: upcomingRace},
	"revokeJoinCode":        {expected: organiserOnly, stage: upcomingRace},
	"inviteFriends":         {expected: organiserOnly, stage: upcomingRace, buildBody: buildInvitationInput},
	"acceptInvitation":      {expected: statuses{401, 404, 404, success, success, success}, stage: upcomingRace, prepare: inviteFriend},
	"declineInvitation":     {expected: statuses{401, 404, 404, success, 409, 409}, stage: upcomingRace, prepare: inviteFriend},
	"leaveCrawl":            {expected: participants, stage: upcomingRace},
	"removeParticipant":     {expected: organiserOnly, stage: upcomingRace},
	"withdrawRacer":         {expected: organiserOnly, stage: liveRace},
	"transferOrganiserRole": {expected: organiserOnly, stage: upcomingRace, buildBody: func(s *scenario) fields { return fields{"userId": s.member.ID} }},
	"assignTeams":           {expected: organiserOnly, stage: upcomingRace, buildBody: buildAssignmentInput},
	"balanceTeams":          {expected: organiserOnly, stage: upcomingRace},

	"createCheckIn":     {expected: anyUser, stage: liveGolf, buildBody: (*scenario).buildCheckInInput},
	"getLiveCrawl":      {expected: participants, stage: liveRace},
	"updatePosition":    {expected: participants, stage: liveRace, prepare: shareLocations, buildBody: useBody(fields{"lat": 60.17, "lon": 24.94})},
	"guessStop":         {expected: racersOnly, stage: liveRace, prepare: checkInMember, buildBody: useBody(fields{"name": "The Crown"})},
	"revealStop":        {expected: organiserOnly, stage: liveRace, prepare: checkInMember},
	"sabotageTeam":      {expected: racersOnly, stage: liveRace, buildBody: func(s *scenario) fields { return fields{"toTeamId": s.crawl.Teams[1].ID} }},
	"saveGolfScore":     {expected: participants, stage: liveGolf, buildBody: useBody(fields{"sips": 3})},
	"completeChallenge": {expected: participants, stage: liveGolf, prepare: reachFirstStop, buildBody: useBody(fields{})},
	"getResults":        {expected: participants, stage: finishedGolf},
	"getRollCall":       {expected: participants, stage: liveGolf},
	"updateRollCall":    {expected: participants, stage: liveGolf, buildBody: useBody(fields{"status": "home"})},

	"listPhotos":  {expected: participants, stage: liveGolf},
	"uploadPhoto": {expected: participants, stage: liveGolf},
	"deletePhoto": {expected: statuses{401, 404, 404, 404, success, 404}, stage: liveGolf, prepare: uploadMemberPhoto},
	"hidePhoto":   {expected: organiserOnly, stage: liveGolf, prepare: uploadMemberPhoto},

	"listFriendships":   {expected: anyUser},
	"requestFriendship": {expected: statuses{401, success, 404, 409, success, 400}, buildBody: buildFriendshipInput},
	"acceptFriendship":  {expected: ownerOnly, prepare: requestOrganisersFriendship},
	"declineFriendship": {expected: ownerOnly, prepare: requestOrganisersFriendship},
	"removeFriendship":  {expected: statuses{401, 404, 404, 404, success, success}, prepare: requestOrganisersFriendship},
	"getUserProfile":    {expected: statuses{401, 404, 404, success, success, success}, stage: upcomingRace, prepare: selectOrganiser},

	"listBlockedUsers": {expected: anyUser},
	"blockUser":        {expected: anyUser},
	"unblockUser":      {expected: anyUser},
	"createReport":     {expected: participants, stage: liveGolf, buildBody: buildPhotoReportInput},

	"getFeed":               {expected: anyUser, stage: finishedGolf},
	"getLeaderboard":        {expected: anyUser},
	"listNotifications":     {expected: anyUser, stage: liveRace},
	"markNotificationsRead": {expected: anyUser, buildBody: useBody(fields{"until": servertest.StartTime})},
}

// racersOnly refuses the organiser, who has no team.
var racersOnly = statuses{401, 404, 404, 404, success, 403}

func useBody(body fields) func(*scenario) fields {
	return func(*scenario) fields { return body }
}

func buildVerificationInput(s *scenario) fields {
	email := newUsername() + "@hopline.example"
	s.NewClient("").Post("/auth/email/code", fields{"email": email}).RequireSuccess()
	return fields{"email": email, "code": s.GetLatestCode(email)}
}

func buildAppleInput(s *scenario) fields {
	return fields{"identityToken": s.apple.SignToken(s.T, s.apple.NewClaims(newUsername(), s.Clock.Now())), "nonce": appletest.Nonce}
}

func buildSignUpInput(s *scenario) fields {
	result := servertest.Decode[openapi.SignInResult](s.NewClient("").Post("/auth/apple", buildAppleInput(s)))
	return fields{"signUpToken": result.SignUpToken, "birthDate": "1990-04-01", "country": "FI", "username": newUsername(), "displayName": "Nina"}
}

func buildBarInput(*scenario) fields {
	return fields{"name": "Bar " + newUsername(), "kind": "pub", "lat": 60.3, "lon": 25.1}
}

func buildBarIDsInput(s *scenario) fields {
	return fields{"barIds": []string{s.bars[0].ID, s.bars[1].ID}, "minutes": []int{30, 30}, "startAt": s.Clock.Now()}
}

func buildGeneratorInput(s *scenario) fields {
	var bars []fields
	for _, bar := range s.bars {
		bars = append(bars, fields{"id": bar.ID})
	}
	return fields{"vibe": "mixed", "stopCount": 3, "lat": s.bars[0].Lat, "lon": s.bars[0].Lon, "bars": bars}
}

func buildCrawlUpdate(s *scenario) fields {
	input := s.buildCrawlInput("race")
	input["version"] = servertest.Decode[openapi.Crawl](s.organiser.Get(s.getCrawlPath())).Version
	return input
}

func buildOtherBarInput(s *scenario) fields {
	return fields{"barId": s.bars[5].ID}
}

func buildStopOrderInput(s *scenario) fields {
	stops := s.crawl.Stops
	return fields{"stopIds": []uuid.UUID{stops[0].ID, stops[1].ID, stops[3].ID, stops[2].ID}}
}

func buildJoinInput(s *scenario) fields {
	return fields{"joinCode": s.crawl.JoinCode}
}

func buildInvitationInput(s *scenario) fields {
	return fields{"userIds": []uuid.UUID{s.friend.ID}}
}

func buildAssignmentInput(s *scenario) fields {
	return fields{"assignments": []fields{{"userId": s.member.ID, "teamId": s.crawl.Teams[1].ID}}}
}

func buildFriendshipInput(s *scenario) fields {
	return fields{"username": s.organiser.Username}
}

func buildPhotoReportInput(s *scenario) fields {
	return fields{"targetKind": "photo", "targetId": s.uploadPhoto(s.rival).ID, "reason": "inappropriate"}
}

func inviteFriend(s *scenario) {
	s.organiser.Post(s.getCrawlPath()+"/invitations", buildInvitationInput(s)).RequireSuccess()
}

func checkInMember(s *scenario) {
	s.checkInAtFirstStop(s.member)
}

func checkInParticipants(s *scenario) {
	s.checkInAtFirstStop(s.member, s.organiser)
}

func reachFirstStop(s *scenario) {
	checkInParticipants(s)
	s.pathValues["stopId"] = s.crawl.Stops[0].ID.String()
}

func shareLocations(s *scenario) {
	for _, user := range []servertest.User{s.stranger, s.blocked, s.friend, s.member, s.organiser} {
		user.Patch("/me", fields{"shareLocation": true}).RequireSuccess()
	}
}

func uploadMemberPhoto(s *scenario) {
	s.pathValues["photoId"] = s.uploadPhoto(s.member).ID.String()
}

func requestOrganisersFriendship(s *scenario) {
	s.pathValues["friendshipId"] = servertest.Decode[openapi.Friendship](s.member.Post("/friendships", buildFriendshipInput(s))).ID.String()
}

func selectOrganiser(s *scenario) {
	s.pathValues["userId"] = s.organiser.ID.String()
}
