openapi: 3.0.3
info:
  title: Hopline API
  version: 1.0.0
  description: |
    Lists are `{items, nextCursor?}`. Errors are `{code, message}`, and `message` is fit to show a
    user. Every response has an `X-Request-Id` header and an `X-Server-Time` header in Unix
    milliseconds. Absent values are omitted, never null. Lengths count characters.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      description: Answers 200 when the database is reachable.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: checkReachability
      tags: [system]
      description: The app's connectivity probe. It does not query the database.
      security: []
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /auth/age-check:
    post:
      operationId: checkAge
      tags: [auth]
      description: Refuses an under-age user with `under_age`. Stores nothing.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AgeInput' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /auth/email/code:
    post:
      operationId: requestEmailCode
      tags: [auth]
      description: Sends a six-digit code. The reply never tells whether an account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeInput' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      tags: [auth]
      description: Exchanges an email code for a session or a sign-up token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailVerificationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [auth]
      description: Exchanges an Apple identity token for a session or a sign-up token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignInInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-up:
    post:
      operationId: signUp
      tags: [auth]
      description: Creates the account for a sign-up token, after the age check.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      tags: [auth]
      description: Revokes the current session.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      tags: [account]
      description: The signed-in user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      tags: [account]
      description: Changes the given fields. Turning `shareLocation` off deletes stored positions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      tags: [account]
      description: Deletes the account and everything that belongs to it.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /me/avatar:
    put:
      operationId: uploadAvatar
      tags: [photos]
      description: Replaces the avatar photo.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/AvatarUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAvatar
      tags: [photos]
      description: Removes the avatar photo.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportMyData
      tags: [account]
      description: The user's stored data, without stops that are hidden from them.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Error' }
  /me/stats:
    get:
      operationId: getMyStats
      tags: [account]
      description: Totals and visited bars for the profile.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfileStats' }
        default: { $ref: '#/components/responses/Error' }
  /me/check-ins:
    get:
      operationId: listMyCheckIns
      tags: [account]
      description: Check-in history, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInHistory' }
        default: { $ref: '#/components/responses/Error' }
  /me/favourites:
    get:
      operationId: listFavourites
      tags: [bars]
      description: Favourite bars, most recently saved first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BarList' }
        default: { $ref: '#/components/responses/Error' }
  /bars:
    get:
      operationId: listBars
      tags: [bars]
      description: Bars within `radius`, nearest first, up to 2,000.
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lon
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: radius
          in: query
          required: true
          description: Metres.
          schema: { type: number, format: double, minimum: 1, maximum: 20000 }
        - name: kind
          in: query
          description: Repeat the parameter to match any of several kinds.
          schema: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/BarKind' } }
        - name: tag
          in: query
          description: Repeat the parameter to require several tags.
          schema: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/BarTag' } }
        - name: openAt
          in: query
          description: Leaves out bars known to be closed then, and reports `openStatus` for that time.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NearbyBarList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addBar
      tags: [bars]
      description: Adds a missing bar. A duplicate is refused with `duplicate_bar`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BarInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bar' }
        default: { $ref: '#/components/responses/Error' }
  /bars/{barId}:
    parameters:
      - $ref: '#/components/parameters/BarIdPath'
    get:
      operationId: getBar
      tags: [bars]
      description: A bar with its week and the visits of the user and their friends.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BarDetail' }
        default: { $ref: '#/components/responses/Error' }
  /bars/{barId}/favourite:
    parameters:
      - $ref: '#/components/parameters/BarIdPath'
    put:
      operationId: addFavourite
      tags: [bars]
      description: Saves the bar as a favourite.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFavourite
      tags: [bars]
      description: Removes the bar from the favourites.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /bars/{barId}/votes/{tag}:
    parameters:
      - $ref: '#/components/parameters/BarIdPath'
      - $ref: '#/components/parameters/TagPath'
    put:
      operationId: addTagVote
      tags: [bars]
      description: Votes for a tag. Needs a check-in at the bar.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeTagVote
      tags: [bars]
      description: Withdraws a tag vote.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /places:
    get:
      operationId: searchPlaces
      tags: [places]
      description: Towns, neighbourhoods, stations and bars by name, best match first.
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
        - name: lat
          in: query
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lon
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Error' }
  /routes:
    post:
      operationId: computeRoute
      tags: [planning]
      description: The walking route through the bars.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /clue-drafts:
    post:
      operationId: draftClues
      tags: [planning]
      description: A clue and a challenge for each bar of a route.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClueDraftInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClueDraftList' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/generate:
    post:
      operationId: generateCrawl
      tags: [planning]
      description: Builds a draft from the sent bars. Fewer than 2 usable bars gives `no_plan`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GeneratorInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls:
    get:
      operationId: listCrawls
      tags: [crawls]
      description: >-
        The user's crawls and invitations. Without `state`, every live, upcoming and draft crawl
        comes in one page. Finished and cancelled crawls are paged, newest first.
      parameters:
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/CrawlState' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CrawlList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCrawl
      tags: [crawls]
      description: Creates a draft.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrawlInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    get:
      operationId: getCrawl
      tags: [crawls]
      description: The crawl as this user may see it. A non-participant gets 404.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateCrawl
      tags: [crawls]
      description: Edits a draft or upcoming crawl. An outdated `version` gives `stale_edit`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrawlUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCrawl
      tags: [crawls]
      description: Deletes a draft or a cancelled crawl.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/publish:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: publishCrawl
      tags: [crawls]
      description: Draft to upcoming. Needs 2 stops, and delivers the invitations.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/start:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: startCrawl
      tags: [crawls]
      description: Upcoming to live, at most 60 minutes before `startAt`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/end:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: endCrawl
      tags: [crawls]
      description: Live to finished.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/cancel:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: cancelCrawl
      tags: [crawls]
      description: Draft or upcoming to cancelled.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/rematch:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: rematchCrawl
      tags: [crawls]
      description: Copies a finished crawl into a new draft of the user's own.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/calendar:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    get:
      operationId: exportCalendar
      tags: [calendar]
      description: An upcoming crawl as an iCalendar file, without hidden stops.
      responses:
        '200':
          description: OK
          content:
            text/calendar:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/stops:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: addStop
      tags: [crawls]
      description: Appends a stop to a live crawl.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StopInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/stops/{stopId}:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
      - $ref: '#/components/parameters/StopIdPath'
    delete:
      operationId: dropStop
      tags: [crawls]
      description: Drops a stop from a live crawl. Points already earned stay.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/stops/{stopId}/bar:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
      - $ref: '#/components/parameters/StopIdPath'
    put:
      operationId: replaceStopBar
      tags: [crawls]
      description: Replaces a stop's bar. In a race, a missing `clue` is drafted.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StopBarInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/stop-order:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    put:
      operationId: reorderStops
      tags: [crawls]
      description: Reorders the stops of a live crawl that nobody has reached.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StopOrderInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/join:
    post:
      operationId: joinCrawl
      tags: [members]
      description: Joins an upcoming or live crawl by its code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /join-codes/{joinCode}:
    parameters:
      - $ref: '#/components/parameters/JoinCodePath'
    get:
      operationId: previewJoinCode
      tags: [members]
      description: What a code leads to, without any stop. Shares the rate limit of joining.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JoinPreview' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/join-code:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: renewJoinCode
      tags: [members]
      description: Issues a new join code, which revokes the old one.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeJoinCode
      tags: [members]
      description: Revokes the join code.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/invitations:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: inviteFriends
      tags: [members]
      description: Invites friends. On a draft the invitations wait for Publish.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/accept:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: acceptInvitation
      tags: [members]
      description: Accepts the invitation.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/decline:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: declineInvitation
      tags: [members]
      description: Declines the invitation.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/leave:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: leaveCrawl
      tags: [members]
      description: Leaves the crawl.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/participants/{userId}:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
      - $ref: '#/components/parameters/UserIdPath'
    delete:
      operationId: removeParticipant
      tags: [members]
      description: Removes a member or an invitation. A removed member cannot rejoin.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/participants/{userId}/withdraw:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
      - $ref: '#/components/parameters/UserIdPath'
    post:
      operationId: withdrawRacer
      tags: [members]
      description: Takes a member out of the race. They stay in the crawl.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/organiser:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    put:
      operationId: transferOrganiserRole
      tags: [members]
      description: Makes a member the organiser.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserReference' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/team-assignments:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    put:
      operationId: assignTeams
      tags: [members]
      description: Sets the team of each listed participant. After Start, only of those without one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamAssignmentInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/team-assignments/balance:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: balanceTeams
      tags: [members]
      description: Spreads the participants evenly over the teams, before Start.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Crawl' }
        default: { $ref: '#/components/responses/Error' }
  /check-ins:
    post:
      operationId: createCheckIn
      tags: [check-ins]
      description: >-
        Checks in at `barId`, or with `crawlId` alone at the user's current stop. Refusals:
        `too_far`, `low_accuracy`, `cooldown`, `frozen`, `wrong_location`, `too_old`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckInInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckIn' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/live:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    get:
      operationId: getLiveCrawl
      tags: [play]
      description: The 5-second poll. `state` is omitted while `revision` is unchanged.
      parameters:
        - name: revision
          in: query
          description: The previous reply's revision.
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LivePoll' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/position:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    put:
      operationId: updatePosition
      tags: [play]
      description: Stores the user's position. Needs a live crawl and `shareLocation`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PositionInput' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/guesses:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: guessStop
      tags: [play]
      description: Names the bar of the team's current hidden stop.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuessInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuessResult' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/teams/{teamId}/reveal:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
      - $ref: '#/components/parameters/TeamIdPath'
    post:
      operationId: revealStop
      tags: [play]
      description: The organiser reveals a team's current stop to it.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/sabotages:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    post:
      operationId: sabotageTeam
      tags: [play]
      description: Freezes another team's check-ins for 5 minutes.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SabotageInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sabotage' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/stops/{stopId}/golf-score:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
      - $ref: '#/components/parameters/StopIdPath'
    put:
      operationId: saveGolfScore
      tags: [play]
      description: Stores `sips`, or a skipped hole.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GolfScoreInput' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/stops/{stopId}/challenge:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
      - $ref: '#/components/parameters/StopIdPath'
    put:
      operationId: completeChallenge
      tags: [play]
      description: Marks the stop's challenge as done. Needs a check-in there.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChallengeInput' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/results:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    get:
      operationId: getResults
      tags: [play]
      description: Standings and points of a finished crawl, or of a live race so far.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Results' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/roll-call:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    get:
      operationId: getRollCall
      tags: [home-safe]
      description: Who is heading home and who is home. Entries expire after a day.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RollCall' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateRollCall
      tags: [home-safe]
      description: Sets the user's own entry, in a live crawl or within a day of its finish.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RollCallInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RollCall' }
        default: { $ref: '#/components/responses/Error' }
  /crawls/{crawlId}/photos:
    parameters:
      - $ref: '#/components/parameters/CrawlIdPath'
    get:
      operationId: listPhotos
      tags: [photos]
      description: The album, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: uploadPhoto
      tags: [photos]
      description: Adds a JPEG of up to 10 MB to a live or finished crawl.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoIdPath'
    delete:
      operationId: deletePhoto
      tags: [photos]
      description: Deletes the user's own photo.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /photos/{photoId}/hide:
    parameters:
      - $ref: '#/components/parameters/PhotoIdPath'
    post:
      operationId: hidePhoto
      tags: [photos]
      description: The organiser hides a photo from everyone but its uploader.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /friendships:
    get:
      operationId: listFriendships
      tags: [friends]
      description: Friends and pending requests in both directions.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendshipList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestFriendship
      tags: [friends]
      description: Sends a request. A crossing request becomes an accepted friendship.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FriendshipInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        default: { $ref: '#/components/responses/Error' }
  /friendships/{friendshipId}/accept:
    parameters:
      - $ref: '#/components/parameters/FriendshipIdPath'
    post:
      operationId: acceptFriendship
      tags: [friends]
      description: Accepts an incoming request.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        default: { $ref: '#/components/responses/Error' }
  /friendships/{friendshipId}/decline:
    parameters:
      - $ref: '#/components/parameters/FriendshipIdPath'
    post:
      operationId: declineFriendship
      tags: [friends]
      description: Declines an incoming request.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /friendships/{friendshipId}:
    parameters:
      - $ref: '#/components/parameters/FriendshipIdPath'
    delete:
      operationId: removeFriendship
      tags: [friends]
      description: Ends a friendship or withdraws a request.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /users/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserIdPath'
    get:
      operationId: getUserProfile
      tags: [friends]
      description: The profile of a friend, a requester or someone from a shared crawl.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserProfile' }
        default: { $ref: '#/components/responses/Error' }
  /blocks:
    get:
      operationId: listBlockedUsers
      tags: [moderation]
      description: The users whom the user has blocked.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserIdPath'
    put:
      operationId: blockUser
      tags: [moderation]
      description: Blocks a user and ends the friendship.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      tags: [moderation]
      description: Removes a block.
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: createReport
      tags: [moderation]
      description: Reports a user, bar or photo to the operator.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /feed:
    get:
      operationId: getFeed
      tags: [activity]
      description: Check-ins, results and photos of the user and their friends, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Feed' }
        default: { $ref: '#/components/responses/Error' }
  /leaderboard:
    get:
      operationId: getLeaderboard
      tags: [activity]
      description: Points of the user and their friends, highest first.
      parameters:
        - name: period
          in: query
          description: Defaults to `week`.
          schema: { $ref: '#/components/schemas/LeaderboardPeriod' }
        - name: timeZone
          in: query
          description: The week starts on Monday 00:00 here.
          schema: { $ref: '#/components/schemas/TimeZone' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [activity]
      description: The inbox, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [activity]
      description: Marks everything up to a time as read.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadInput' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error:
      description: A refusal or a failure
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  parameters:
    BarIdPath:
      name: barId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/BarId' }
    TagPath:
      name: tag
      in: path
      required: true
      schema: { $ref: '#/components/schemas/VoteTag' }
    JoinCodePath:
      name: joinCode
      in: path
      required: true
      schema: { type: string, maxLength: 40 }
    CrawlIdPath:
      name: crawlId
      in: path
      required: true
      schema: { type: string, format: uuid }
    StopIdPath:
      name: stopId
      in: path
      required: true
      schema: { type: string, format: uuid }
    TeamIdPath:
      name: teamId
      in: path
      required: true
      schema: { type: string, format: uuid }
    UserIdPath:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
    PhotoIdPath:
      name: photoId
      in: path
      required: true
      schema: { type: string, format: uuid }
    FriendshipIdPath:
      name: friendshipId
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: Defaults to 30.
      schema: { type: integer, minimum: 1, maximum: 100 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key gets the first successful reply again, and changes nothing.
      schema: { type: string, minLength: 1, maxLength: 100 }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    TimeZone:
      description: An IANA name such as Europe/Helsinki.
      type: string
      minLength: 1
      maxLength: 64
    BarId:
      description: '`n-`, `w-` or `r-` plus the OpenStreetMap id, or `u-` plus a number.'
      type: string
      minLength: 1
      maxLength: 40
    AvatarColor:
      description: An index into the app's avatar palette.
      type: integer
      minimum: 0
      maximum: 7
    Polyline:
      description: An encoded polyline of precision 5.
      type: string
    AgeInput:
      type: object
      required: [birthDate, country]
      properties:
        birthDate: { type: string, format: date }
        country:
          description: ISO 3166-1 alpha-2.
          type: string
          minLength: 2
          maxLength: 2
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    EmailCodeInput:
      type: object
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
    EmailVerificationInput:
      type: object
      required: [email, code]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        code: { type: string, minLength: 1, maxLength: 20 }
    AppleSignInInput:
      type: object
      required: [identityToken, nonce]
      properties:
        identityToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce:
          description: As sent to Apple.
          type: string
          minLength: 1
          maxLength: 200
        authorizationCode: { type: string, maxLength: 1024 }
    SignInResult:
      description: Either `token` and `user`, or `signUpToken` when there is no account yet.
      type: object
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/Me' }
        signUpToken: { type: string }
    SignUpInput:
      type: object
      required: [signUpToken, birthDate, country, username, displayName]
      properties:
        signUpToken: { type: string, minLength: 1, maxLength: 4096 }
        birthDate: { type: string, format: date }
        country: { type: string, minLength: 2, maxLength: 2 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        username:
          description: 3 to 20 characters after trimming.
          type: string
          maxLength: 100
        displayName:
          description: 1 to 40 characters after trimming.
          type: string
          maxLength: 100
        avatarColor: { $ref: '#/components/schemas/AvatarColor' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/Me' }
    Me:
      type: object
      required: [id, username, displayName, avatarColor, birthDate, country, shareLocation, notificationsEnabled, pointsTotal, createdAt]
      properties:
        id: { type: string, format: uuid }
        username: { type: string }
        displayName: { type: string }
        avatarColor: { $ref: '#/components/schemas/AvatarColor' }
        avatarUrl: { type: string }
        email: { type: string }
        birthDate: { type: string, format: date }
        country: { type: string }
        shareLocation: { type: boolean }
        notificationsEnabled: { type: boolean }
        pointsTotal: { type: integer }
        createdAt: { type: string, format: date-time }
    MeUpdate:
      type: object
      properties:
        username: { type: string, maxLength: 100 }
        displayName: { type: string, maxLength: 100 }
        avatarColor: { $ref: '#/components/schemas/AvatarColor' }
        shareLocation: { type: boolean }
        notificationsEnabled: { type: boolean }
    UserSummary:
      type: object
      required: [id, username, displayName, avatarColor]
      properties:
        id: { type: string, format: uuid }
        username: { type: string }
        displayName: { type: string }
        avatarColor: { $ref: '#/components/schemas/AvatarColor' }
        avatarUrl: { type: string }
        isDeleted:
          description: The anonymous row of a deleted account. Its `id` is not a user id.
          type: boolean
    UserList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
    UserReference:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    DataExport:
      description: One property for each kind of stored record.
      type: object
      additionalProperties: true
    ProfileStats:
      type: object
      required: [pointsTotal, checkInCount, barCount, crawlCount, winCount, friendCount, visitedBars]
      properties:
        pointsTotal: { type: integer }
        checkInCount: { type: integer }
        barCount: { type: integer }
        crawlCount: { type: integer }
        winCount: { type: integer }
        friendCount: { type: integer }
        visitedBars:
          description: The 500 most recent.
          type: array
          items: { $ref: '#/components/schemas/BarSummary' }
    CheckInHistoryItem:
      type: object
      required: [id, bar, occurredAt]
      properties:
        id: { type: string, format: uuid }
        bar: { $ref: '#/components/schemas/BarSummary' }
        occurredAt: { type: string, format: date-time }
        crawlId: { type: string, format: uuid }
        crawlTitle: { type: string }
    CheckInHistory:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CheckInHistoryItem' } }
        nextCursor: { type: string }
    BarKind:
      type: string
      enum: [pub, bar, cocktail, club, other]
    BarTag:
      description: From the map data or from users' votes.
      type: string
      enum: [cheap, dive, cocktails, dancing, outdoor_seating, step_free, food, happy_hour]
    VoteTag:
      type: string
      enum: [cheap, dive, cocktails, dancing]
    OpenStatus:
      type: string
      enum: [open, closed, unknown]
    BarSummary:
      type: object
      required: [id, name, kind, lat, lon]
      properties:
        id: { $ref: '#/components/schemas/BarId' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/BarKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    Bar:
      type: object
      required: [id, name, kind, lat, lon, fetchedAt, timeZone, tags, openStatus]
      properties:
        id: { $ref: '#/components/schemas/BarId' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/BarKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        openingHours: { type: string }
        fetchedAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        address: { type: string }
        tags: { type: array, items: { $ref: '#/components/schemas/BarTag' } }
        distanceM:
          description: From the queried point.
          type: integer
        openStatus: { $ref: '#/components/schemas/OpenStatus' }
        closesAt:
          description: When open with a known closing time.
          type: string
          format: date-time
        opensAt:
          description: When closed and opening within a week.
          type: string
          format: date-time
    BarList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bar' } }
    NearbyBarList:
      type: object
      required: [items, hasMapData]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bar' } }
        hasMapData:
          description: False when no imported bar lies in or around this area.
          type: boolean
    BarInput:
      type: object
      required: [name, kind, lat, lon]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        kind: { $ref: '#/components/schemas/BarKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    OpeningSpan:
      type: object
      required: [startMinute]
      properties:
        startMinute:
          description: From midnight of the day on which the span starts.
          type: integer
        endMinute:
          description: Above 1440 after midnight. Absent when the closing time is unknown.
          type: integer
    OpeningDay:
      type: object
      required: [date, spans]
      properties:
        date: { type: string, format: date }
        spans: { type: array, items: { $ref: '#/components/schemas/OpeningSpan' } }
    TagVote:
      type: object
      required: [tag, voteCount, hasMyVote]
      properties:
        tag: { $ref: '#/components/schemas/VoteTag' }
        voteCount: { type: integer }
        hasMyVote: { type: boolean }
    FriendVisit:
      type: object
      required: [user, lastCheckInAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        lastCheckInAt: { type: string, format: date-time }
    BarDetail:
      type: object
      required: [id, bar, isFavourite, isUserAdded, week, tagVotes, myCheckInCount, myCheckInTimes, friendVisits]
      properties:
        id: { $ref: '#/components/schemas/BarId' }
        bar: { $ref: '#/components/schemas/Bar' }
        isFavourite: { type: boolean }
        isUserAdded: { type: boolean }
        week:
          description: Seven days from today in the time zone of the bar. Empty when unknown.
          type: array
          items: { $ref: '#/components/schemas/OpeningDay' }
        tagVotes: { type: array, items: { $ref: '#/components/schemas/TagVote' } }
        myCheckInCount: { type: integer }
        myCheckInTimes:
          description: The 10 most recent, newest first.
          type: array
          items: { type: string, format: date-time }
        friendVisits:
          description: Newest first.
          type: array
          items: { $ref: '#/components/schemas/FriendVisit' }
    PlaceKind:
      type: string
      enum: [town, neighbourhood, station, bar]
    Place:
      type: object
      required: [id, kind, name, region, country, lat, lon]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/PlaceKind' }
        name: { type: string }
        region: { type: string }
        country:
          description: ISO 3166-1 alpha-2.
          type: string
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        bar: { $ref: '#/components/schemas/Bar' }
    PlaceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
    RouteInput:
      type: object
      required: [barIds]
      properties:
        barIds:
          type: array
          minItems: 1
          maxItems: 18
          items: { $ref: '#/components/schemas/BarId' }
        startAt:
          description: With `minutes`, adds `stops` to the reply.
          type: string
          format: date-time
        minutes:
          description: Minutes at each bar, in the order of `barIds`.
          type: array
          maxItems: 18
          items: { type: integer, minimum: 10, maximum: 120 }
        shorten:
          description: Reorders the bars for the least walking. The reply has the new `barIds`.
          type: boolean
    Leg:
      type: object
      required: [distanceM, durationS, isEstimate, geometry]
      properties:
        distanceM: { type: integer }
        durationS: { type: integer }
        isEstimate: { type: boolean }
        geometry: { $ref: '#/components/schemas/Polyline' }
    ScheduledStop:
      type: object
      required: [barId, arrivalAt, leaveAt, isClosedOnArrival]
      properties:
        barId: { $ref: '#/components/schemas/BarId' }
        arrivalAt: { type: string, format: date-time }
        leaveAt: { type: string, format: date-time }
        isClosedOnArrival:
          description: Known to be closed during the slot.
          type: boolean
    Route:
      type: object
      required: [barIds, distanceM, durationS, geometry, isEstimate, legs]
      properties:
        barIds: { type: array, items: { $ref: '#/components/schemas/BarId' } }
        distanceM: { type: integer }
        durationS: { type: integer }
        geometry: { $ref: '#/components/schemas/Polyline' }
        isEstimate: { type: boolean }
        legs: { type: array, items: { $ref: '#/components/schemas/Leg' } }
        stops: { type: array, items: { $ref: '#/components/schemas/ScheduledStop' } }
    ClueDraftInput:
      type: object
      required: [barIds]
      properties:
        barIds:
          type: array
          minItems: 1
          maxItems: 18
          items: { $ref: '#/components/schemas/BarId' }
    ClueDraft:
      type: object
      required: [barId, clue, challengeText]
      properties:
        barId: { $ref: '#/components/schemas/BarId' }
        clue: { type: string }
        challengeText: { type: string }
    ClueDraftList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClueDraft' } }
    Vibe:
      type: string
      enum: [cheap, cocktails, dive, clubbing, mixed]
    CandidateBar:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/BarId' }
        name: { type: string, maxLength: 300 }
        kind: { $ref: '#/components/schemas/BarKind' }
        distanceM: { type: number, format: double }
    GeneratorInput:
      type: object
      required: [vibe, stopCount, lat, lon, bars]
      properties:
        vibe: { $ref: '#/components/schemas/Vibe' }
        stopCount: { type: integer, minimum: 3, maximum: 8 }
        startAt: { type: string, format: date-time }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        bars: { type: array, maxItems: 40, items: { $ref: '#/components/schemas/CandidateBar' } }
        title: { type: string, minLength: 1, maxLength: 60 }
        isSurprise:
          description: Makes a race whose stops and clues are hidden from the organiser too.
          type: boolean
        startNow:
          description: Also publishes and starts the plain crawl.
          type: boolean
        replaceCrawlId:
          description: Gives this generated draft a different plan instead of creating one.
          type: string
          format: uuid
    CrawlMode:
      type: string
      enum: [plain, race, golf]
    CrawlState:
      type: string
      enum: [draft, upcoming, live, finished, cancelled]
    ParticipantRole:
      type: string
      enum: [organiser, member]
    ParticipantStatus:
      type: string
      enum: [invited, joined, declined, withdrawn]
    TeamColor:
      type: string
      enum: [amber, teal, coral, violet, yellow, blue, pink, green]
    StopInput:
      type: object
      required: [barId]
      properties:
        barId: { $ref: '#/components/schemas/BarId' }
        minutes:
          description: Defaults to 45.
          type: integer
          minimum: 10
          maximum: 120
        par:
          description: Defaults to 3.
          type: integer
          minimum: 1
          maximum: 6
        clue: { type: string, maxLength: 300 }
        challengeText: { type: string, maxLength: 200 }
    TeamInput:
      type: object
      required: [name]
      properties:
        id:
          description: Keeps an existing team and its members.
          type: string
          format: uuid
        name: { type: string, minLength: 1, maxLength: 24 }
        color: { $ref: '#/components/schemas/TeamColor' }
    CrawlInput:
      type: object
      required: [title, mode, stops]
      properties:
        title: { type: string, minLength: 1, maxLength: 60 }
        mode: { $ref: '#/components/schemas/CrawlMode' }
        startAt: { type: string, format: date-time }
        stops: { type: array, maxItems: 18, items: { $ref: '#/components/schemas/StopInput' } }
        teams: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/TeamInput' } }
    CrawlUpdate:
      description: Omitted `startAt`, `stops` and `teams` stay as they are.
      type: object
      required: [version, title, mode]
      properties:
        version: { type: integer, minimum: 0, maximum: 1000000000 }
        title: { type: string, minLength: 1, maxLength: 60 }
        mode: { $ref: '#/components/schemas/CrawlMode' }
        startAt: { type: string, format: date-time }
        stops: { type: array, maxItems: 18, items: { $ref: '#/components/schemas/StopInput' } }
        teams: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/TeamInput' } }
    Stop:
      description: A hidden stop has only `id`, `order`, `minutes` and, once unlocked, `clue`.
      type: object
      required: [id, order, minutes, isHidden]
      properties:
        id: { type: string, format: uuid }
        order:
          description: From 1.
          type: integer
        minutes: { type: integer }
        isHidden: { type: boolean }
        par: { type: integer }
        barId: { $ref: '#/components/schemas/BarId' }
        bar: { $ref: '#/components/schemas/Bar' }
        clue: { type: string }
        challengeText: { type: string }
        # The walk from the previous stop.
        leg: { $ref: '#/components/schemas/Leg' }
        arrivalAt: { type: string, format: date-time }
        isClosedOnArrival: { type: boolean }
    Participant:
      type: object
      required: [user, role, status]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/ParticipantRole' }
        status: { $ref: '#/components/schemas/ParticipantStatus' }
        teamId: { type: string, format: uuid }
        joinedAt: { type: string, format: date-time }
    Team:
      type: object
      required: [id, name, color]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        color: { $ref: '#/components/schemas/TeamColor' }
    Crawl:
      description: The route fields are omitted while any stop is hidden from the viewer.
      type: object
      required: [id, organiserId, title, mode, state, version, startAt, generated, isSurprise, isEstimate, stops, participants, teams, myRole, myStatus, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        organiserId: { type: string, format: uuid }
        title: { type: string }
        mode: { $ref: '#/components/schemas/CrawlMode' }
        state: { $ref: '#/components/schemas/CrawlState' }
        version:
          description: Rises with each change of the plan.
          type: integer
        startAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time }
        vibe: { $ref: '#/components/schemas/Vibe' }
        generated: { type: boolean }
        isSurprise: { type: boolean }
        joinCode: { type: string }
        joinUrl: { type: string }
        routeDistanceM: { type: integer }
        routeDurationS: { type: integer }
        routeGeometry: { $ref: '#/components/schemas/Polyline' }
        isEstimate: { type: boolean }
        stops: { type: array, items: { $ref: '#/components/schemas/Stop' } }
        participants: { type: array, items: { $ref: '#/components/schemas/Participant' } }
        teams: { type: array, items: { $ref: '#/components/schemas/Team' } }
        myRole: { $ref: '#/components/schemas/ParticipantRole' }
        myStatus: { $ref: '#/components/schemas/ParticipantStatus' }
        myTeamId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    CrawlSummary:
      type: object
      required: [id, title, mode, state, startAt, isSurprise, stopCount, participantCount, participants, myRole, myStatus]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        mode: { $ref: '#/components/schemas/CrawlMode' }
        state: { $ref: '#/components/schemas/CrawlState' }
        startAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time }
        isSurprise: { type: boolean }
        stopCount: { type: integer }
        participantCount: { type: integer }
        participants:
          description: The first five who joined.
          type: array
          items: { $ref: '#/components/schemas/UserSummary' }
        myRole: { $ref: '#/components/schemas/ParticipantRole' }
        myStatus: { $ref: '#/components/schemas/ParticipantStatus' }
        routeDistanceM: { type: integer }
    CrawlList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CrawlSummary' } }
        nextCursor: { type: string }
    StopBarInput:
      type: object
      required: [barId]
      properties:
        barId: { $ref: '#/components/schemas/BarId' }
        clue: { type: string, maxLength: 300 }
    StopOrderInput:
      type: object
      required: [stopIds]
      properties:
        stopIds:
          description: Every stop, with the reached ones where they are.
          type: array
          minItems: 2
          maxItems: 18
          items: { type: string, format: uuid }
    JoinInput:
      type: object
      required: [joinCode]
      properties:
        joinCode: { type: string, minLength: 1, maxLength: 40 }
        teamId: { type: string, format: uuid }
    JoinPreview:
      type: object
      required: [title, mode, state, startAt, organiser, stopCount, participantCount, teams]
      properties:
        title: { type: string }
        mode: { $ref: '#/components/schemas/CrawlMode' }
        state: { $ref: '#/components/schemas/CrawlState' }
        startAt: { type: string, format: date-time }
        organiser: { $ref: '#/components/schemas/UserSummary' }
        stopCount: { type: integer }
        participantCount: { type: integer }
        teams:
          description: The teams that can be chosen now.
          type: array
          items: { $ref: '#/components/schemas/Team' }
        joinedCrawlId:
          description: Present when the user has already joined.
          type: string
          format: uuid
    InvitationInput:
      type: object
      required: [userIds]
      properties:
        userIds: { type: array, minItems: 1, maxItems: 199, items: { type: string, format: uuid } }
    TeamAssignment:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
    TeamAssignmentInput:
      type: object
      required: [assignments]
      properties:
        assignments:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: '#/components/schemas/TeamAssignment' }
    CheckInInput:
      type: object
      required: [lat, lon, accuracyM]
      properties:
        barId: { $ref: '#/components/schemas/BarId' }
        crawlId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double, minimum: 0, maximum: 1000000 }
        occurredAt:
          description: The time of the tap. Defaults to now.
          type: string
          format: date-time
    CheckIn:
      type: object
      required: [id, bar, occurredAt, points]
      properties:
        id: { type: string, format: uuid }
        bar: { $ref: '#/components/schemas/BarSummary' }
        crawlId: { type: string, format: uuid }
        stopId: { type: string, format: uuid }
        occurredAt: { type: string, format: date-time }
        points:
          description: 0 when an earlier check-in was linked to the stop.
          type: integer
    PositionInput:
      type: object
      required: [lat, lon]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    Position:
      type: object
      required: [userId, lat, lon, unixTime]
      properties:
        userId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        unixTime:
          description: When the position was sent, in Unix seconds, which keeps the poll small.
          type: integer
          format: int64
    LivePoll:
      type: object
      required: [revision, positions]
      properties:
        revision: { type: string }
        positions: { type: array, items: { $ref: '#/components/schemas/Position' } }
        state: { $ref: '#/components/schemas/LiveState' }
    LiveStop:
      type: object
      required: [stopId, isReached, hasCheckedIn, isChallengeDone, checkedInUserIds]
      properties:
        stopId: { type: string, format: uuid }
        isReached:
          description: By the group, or in a race by the team of the viewer.
          type: boolean
        hasCheckedIn: { type: boolean }
        isChallengeDone: { type: boolean }
        checkedInUserIds:
          description: In a race, only teammates.
          type: array
          items: { type: string, format: uuid }
        arrivalAt:
          description: Actual once reached, else projected from real progress. Absent when hidden.
          type: string
          format: date-time
        isClosedOnArrival: { type: boolean }
    LiveState:
      type: object
      required: [crawl, stops, checkInStopIds, delayMinutes, myPoints]
      properties:
        crawl: { $ref: '#/components/schemas/Crawl' }
        stops:
          description: In the order of `crawl.stops`.
          type: array
          items: { $ref: '#/components/schemas/LiveStop' }
        groupStopId:
          description: The last stop reached, where the group or team is now.
          type: string
          format: uuid
        nextStopId:
          description: The first stop not reached. Absent after the final one.
          type: string
          format: uuid
        checkInStopIds:
          description: Where the viewer may check in now, in route order.
          type: array
          items: { type: string, format: uuid }
        leaveAt:
          description: When to leave `groupStopId`.
          type: string
          format: date-time
        delayMinutes:
          description: Against the plan. Never negative.
          type: integer
        suggestedStopIds:
          description: For the organiser, an order that avoids arriving at a closed bar.
          type: array
          items: { type: string, format: uuid }
        myPoints: { type: integer }
        race: { $ref: '#/components/schemas/RaceState' }
        golf: { $ref: '#/components/schemas/GolfCard' }
    TeamProgress:
      type: object
      required: [teamId, progress, sabotageLeft, missingUserIds, isCurrentStopHidden]
      properties:
        teamId: { type: string, format: uuid }
        progress:
          description: Stops completed.
          type: integer
        sabotageLeft: { type: integer }
        frozenUntil: { type: string, format: date-time }
        frozenByTeamId: { type: string, format: uuid }
        finishedAt: { type: string, format: date-time }
        missingUserIds:
          description: Members who have yet to check in at the final stop, once the team is there.
          type: array
          items: { type: string, format: uuid }
        isCurrentStopHidden: { type: boolean }
    Reveal:
      type: object
      required: [teamId, stopOrder, revealedAt]
      properties:
        teamId: { type: string, format: uuid }
        stopOrder: { type: integer }
        revealedAt: { type: string, format: date-time }
    RaceState:
      type: object
      required: [teams, reveals, isOrganiserRacing]
      properties:
        teams: { type: array, items: { $ref: '#/components/schemas/TeamProgress' } }
        winnerTeamId: { type: string, format: uuid }
        reveals:
          description: Stops that the organiser revealed.
          type: array
          items: { $ref: '#/components/schemas/Reveal' }
        isOrganiserRacing:
          description: True when someone who knows the route is on a team.
          type: boolean
    GolfHoleScore:
      type: object
      required: [stopId, sips, isSkipped, isCorrected]
      properties:
        stopId: { type: string, format: uuid }
        sips:
          description: Par + 3 when skipped.
          type: integer
        isSkipped: { type: boolean }
        isCorrected:
          description: Entered by the organiser for this player.
          type: boolean
    GolfRow:
      type: object
      required: [userId, scores, golfScore]
      properties:
        userId: { type: string, format: uuid }
        scores:
          description: Only the holes with an entry.
          type: array
          items: { $ref: '#/components/schemas/GolfHoleScore' }
        golfScore:
          description: Sips minus par over those holes.
          type: integer
        rank:
          description: Absent without a score.
          type: integer
    GolfCard:
      type: object
      required: [totalPar, rows]
      properties:
        totalPar: { type: integer }
        rows:
          description: Every member, best first.
          type: array
          items: { $ref: '#/components/schemas/GolfRow' }
    GuessInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
    GuessResult:
      type: object
      required: [isCorrect]
      properties:
        isCorrect: { type: boolean }
        bar: { $ref: '#/components/schemas/BarSummary' }
    SabotageInput:
      type: object
      required: [toTeamId]
      properties:
        toTeamId: { type: string, format: uuid }
    Sabotage:
      type: object
      required: [id, fromTeamId, toTeamId, createdAt, frozenUntil]
      properties:
        id: { type: string, format: uuid }
        fromTeamId: { type: string, format: uuid }
        toTeamId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        frozenUntil: { type: string, format: date-time }
    GolfScoreInput:
      description: Either `sips` or `isSkipped`.
      type: object
      properties:
        sips: { type: integer, minimum: 1, maximum: 20 }
        isSkipped: { type: boolean }
        userId:
          description: For the organiser, the player whose score this is.
          type: string
          format: uuid
        occurredAt: { type: string, format: date-time }
    ChallengeInput:
      type: object
      properties:
        occurredAt: { type: string, format: date-time }
    PointReason:
      type: string
      enum: [checkin, challenge, race_win, golf_win]
    PointLine:
      type: object
      required: [reason, count, points]
      properties:
        reason: { $ref: '#/components/schemas/PointReason' }
        count: { type: integer }
        points: { type: integer }
    PlayerResult:
      type: object
      required: [userId, user, rank, isWinner, points, checkInCount, challengeCount]
      properties:
        userId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        rank: { type: integer }
        isWinner: { type: boolean }
        points: { type: integer }
        checkInCount: { type: integer }
        challengeCount: { type: integer }
        teamId: { type: string, format: uuid }
        golfScore: { type: integer }
    StopTime:
      type: object
      required: [stopId, reachedAt, durationS]
      properties:
        stopId: { type: string, format: uuid }
        reachedAt: { type: string, format: date-time }
        durationS:
          description: Since the previous stop, or since Start.
          type: integer
    TeamResult:
      type: object
      required: [teamId, rank, progress, stopTimes]
      properties:
        teamId: { type: string, format: uuid }
        rank: { type: integer }
        progress: { type: integer }
        finishedAt: { type: string, format: date-time }
        stopTimes: { type: array, items: { $ref: '#/components/schemas/StopTime' } }
    Results:
      type: object
      required: [crawl, isFinal, players, teams, sabotages, reachedStopCount, walkedDistanceM, durationS, myPoints, myPointLines]
      properties:
        crawl: { $ref: '#/components/schemas/Crawl' }
        isFinal:
          description: False until an hour after the finish, while queued taps can still count.
          type: boolean
        winnerTeamId: { type: string, format: uuid }
        players:
          description: Best first.
          type: array
          items: { $ref: '#/components/schemas/PlayerResult' }
        teams:
          description: Best first.
          type: array
          items: { $ref: '#/components/schemas/TeamResult' }
        sabotages: { type: array, items: { $ref: '#/components/schemas/Sabotage' } }
        # With every missing hole as skipped.
        golf: { $ref: '#/components/schemas/GolfCard' }
        reachedStopCount: { type: integer }
        walkedDistanceM: { type: integer }
        durationS: { type: integer }
        myPoints: { type: integer }
        myPointLines: { type: array, items: { $ref: '#/components/schemas/PointLine' } }
    RollCallStatus:
      type: string
      enum: [out, heading_home, home]
    RollCallInput:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/RollCallStatus' }
    RollCallEntry:
      type: object
      required: [user, status]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/RollCallStatus' }
        updatedAt: { type: string, format: date-time }
    RollCall:
      type: object
      required: [isOpen, items]
      properties:
        isOpen:
          description: False, with no items, outside a live crawl and the day after it.
          type: boolean
        items: { type: array, items: { $ref: '#/components/schemas/RollCallEntry' } }
    PhotoUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
        caption: { type: string, maxLength: 200 }
        occurredAt:
          description: When the photo was added on the phone. It decides the stop.
          type: string
          format: date-time
    AvatarUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    Photo:
      type: object
      required: [id, crawlId, user, storageKey, url, thumbnailUrl, width, height, isHidden, createdAt]
      properties:
        id: { type: string, format: uuid }
        crawlId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        storageKey: { type: string }
        url:
          description: Signed, and valid for at least 30 minutes.
          type: string
        thumbnailUrl: { type: string }
        width: { type: integer }
        height: { type: integer }
        caption: { type: string }
        stopName: { type: string }
        isHidden:
          description: Hidden by the organiser. Only the uploader still sees it.
          type: boolean
        createdAt: { type: string, format: date-time }
    PhotoList:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        totalCount: { type: integer }
        nextCursor: { type: string }
    FriendshipStatus:
      type: string
      enum: [pending, accepted]
    FriendshipInput:
      type: object
      required: [username]
      properties:
        username: { type: string, minLength: 1, maxLength: 100 }
    Friendship:
      type: object
      required: [id, user, status, isIncoming, createdAt]
      properties:
        id: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/FriendshipStatus' }
        isIncoming: { type: boolean }
        createdAt: { type: string, format: date-time }
    FriendshipList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Friendship' } }
    SharedCrawl:
      type: object
      required: [id, title, mode, startAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        mode: { $ref: '#/components/schemas/CrawlMode' }
        startAt: { type: string, format: date-time }
    UserProfile:
      type: object
      required: [user, sharedCrawls]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        friendship: { $ref: '#/components/schemas/Friendship' }
        pointsTotal:
          description: For a friend only.
          type: integer
        checkInCount:
          description: For a friend only.
          type: integer
        sharedCrawls:
          description: Finished crawls with the viewer, the 50 most recent.
          type: array
          items: { $ref: '#/components/schemas/SharedCrawl' }
    ReportTargetKind:
      type: string
      enum: [user, bar, photo]
    ReportReason:
      type: string
      enum: [inappropriate, harassment, spam, closed, wrong_details, other]
    ReportInput:
      type: object
      required: [targetKind, targetId, reason]
      properties:
        targetKind: { $ref: '#/components/schemas/ReportTargetKind' }
        targetId: { type: string, minLength: 1, maxLength: 40 }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string, maxLength: 500 }
    FeedItemKind:
      type: string
      enum: [check_in, result, photos]
    FeedCrawl:
      type: object
      required: [id, title, mode, isParticipant]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        mode: { $ref: '#/components/schemas/CrawlMode' }
        isParticipant:
          description: Whether the viewer can open the crawl.
          type: boolean
    FeedResult:
      type: object
      required: [isWinner, stopCount, playerCount]
      properties:
        isWinner: { type: boolean }
        stopCount: { type: integer }
        playerCount: { type: integer }
        teamName: { type: string }
    FeedItem:
      type: object
      required: [id, kind, user, occurredAt]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/FeedItemKind' }
        user: { $ref: '#/components/schemas/UserSummary' }
        occurredAt: { type: string, format: date-time }
        points: { type: integer }
        bar: { $ref: '#/components/schemas/BarSummary' }
        crawl: { $ref: '#/components/schemas/FeedCrawl' }
        result: { $ref: '#/components/schemas/FeedResult' }
        photos:
          description: Up to three.
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        photoCount: { type: integer }
    Feed:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeedItem' } }
        nextCursor: { type: string }
    LeaderboardPeriod:
      type: string
      enum: [week, all]
    LeaderboardEntry:
      type: object
      required: [userId, user, rank, points]
      properties:
        userId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        rank: { type: integer }
        points: { type: integer }
    Leaderboard:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
    NotificationKind:
      type: string
      enum: [friend_request, friend_accepted, invitation, crawl_started, crawl_cancelled, plan_changed, freeze, result, announcement]
    Notification:
      type: object
      required: [id, kind, text, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        text:
          description: A whole sentence for the user.
          type: string
        actor: { $ref: '#/components/schemas/UserSummary' }
        crawlId: { type: string, format: uuid }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        unreadCount: { type: integer }
        nextCursor: { type: string }
    NotificationReadInput:
      type: object
      required: [until]
      properties:
        until:
          description: The `createdAt` of the newest notification that the user has seen.
          type: string
          format: date-time
