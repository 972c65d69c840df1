package clue

import (
	"math/rand/v2"

	"hopline/internal/stoporder"
)

// challengeDeck has at least one card for each stop of the longest crawl. No card involves drinking,
// spending or troubling other guests, because the app stores forbid such dares.
var challengeDeck = []string{
	"Take a group photo under the sign, with everyone in mid-air.",
	"Ask the staff how the place got its name.",
	"Find the oldest thing on the walls and photograph it.",
	"Recreate a famous album cover as a group photo.",
	"Name the song that's playing before anyone looks it up.",
	"Sketch a teammate on a napkin in 60 seconds.",
	"Build a three-storey house out of coasters, then put them back.",
	"Spell the first letter of this place with your bodies for a photo.",
	"Find something in here for every colour of the rainbow.",
	"Write a two-line poem about this place and read it to the group.",
	"Play two truths and a lie until everyone has had a turn.",
	"Take a photo that fits the whole group into one reflection.",
	"Say thank you in five languages, without looking any up.",
	"Invent a team handshake with at least four moves.",
	"Guess the year this place opened, then find out.",
	"Give a 30-second tour of the room as if it were a museum.",
	"Stack your phones face down for ten minutes. Nobody touches them.",
	"Find an animal in the decor and give it a name and a life story.",
	"Line up by birthday without saying a word.",
	"Hum a film theme until a teammate names it.",
	"Pose for a photo as the cast of a detective series.",
	"Tell the story of how you met the person on your left.",
	"Photograph a detail so closely that the group has to guess what it is.",
	"Give each teammate one honest compliment.",
}

// DealChallenges returns count different challenges in random order. count is at most 18.
func DealChallenges(count int) []string {
	return stoporder.Apply(rand.Perm(len(challengeDeck))[:count], challengeDeck) //nolint:gosec // A deck needs no secrecy.
}
