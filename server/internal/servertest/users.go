package servertest

import (
	"regexp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hopline/dev/testlogin"
)

// CodePattern matches the sign-in code in an email.
var CodePattern = regexp.MustCompile(`\b\d{6}\b`)

// User is a signed-in user. Its embedded Client sends requests as that user.
type User struct {
	Client
	ID       uuid.UUID
	Username string
	Email    string
	Token    string
}

// SignIn starts a session for username (3 to 20 characters), and creates the account when it is new. The display
// name is the capitalized username.
func (s *Server) SignIn(username string) User {
	s.T.Helper()
	user, err := testlogin.FindOrCreateUser(s.DB, username, s.Clock.Now())
	require.NoError(s.T, err)
	token, err := s.Sessions.Create(s.T.Context(), user.ID)
	require.NoError(s.T, err)
	return User{Client: s.NewClient(token), ID: user.ID, Username: user.Username, Email: *user.Email, Token: token}
}

// MakeFriends makes every pair among users friends, without notifications.
func (s *Server) MakeFriends(users ...User) {
	s.T.Helper()
	userIDs := make([]uuid.UUID, len(users))
	for index, user := range users {
		userIDs[index] = user.ID
	}
	require.NoError(s.T, testlogin.MakeFriends(s.DB, userIDs, s.Clock.Now()))
}

// Block makes the user block other.
func (u User) Block(other User) {
	u.server.T.Helper()
	u.Put("/blocks/"+other.ID.String(), nil).RequireSuccess()
}

// GetLatestCode returns the sign-in code in the newest message to email.
func (s *Server) GetLatestCode(email string) string {
	s.T.Helper()
	messages := s.Mailbox.ListMessages(email)
	require.NotEmpty(s.T, messages, "no message to %s", email)
	return CodePattern.FindString(messages[0].Text)
}

// CreateFriends inserts friendCount new users, named friend1 and so on, as friends of user.
func (s *Server) CreateFriends(user User, friendCount int) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Exec(`
		WITH friends AS (
			INSERT INTO users (id, username, display_name, birth_date, country, created_at)
			SELECT gen_random_uuid(), 'friend' || number, 'Friend ' || number, '1995-06-15', 'FI', @now
			FROM generate_series(1, @friend_count) AS number
			RETURNING id
		)
		INSERT INTO friendships (id, requester_id, addressee_id, status, created_at)
		SELECT gen_random_uuid(), @user, id, 'accepted', @now FROM friends`,
		map[string]any{"user": user.ID, "friend_count": friendCount, "now": s.Clock.Now()}).Error)
}
