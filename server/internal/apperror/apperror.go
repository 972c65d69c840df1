// Package apperror defines the errors whose message is fit to show a user.
package apperror

// Kind classifies an Error. The HTTP layer maps each kind to one status code.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Error is a refusal with a stable Code for programs and a Message for users.
type Error struct {
	Kind    Kind
	Code    string
	Message string
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// Invalid reports input that can never be accepted.
func Invalid(code, message string) error {
	return &Error{KindInvalid, code, message}
}

// Unauthorized reports a missing or ended session. The app signs out when it receives one.
func Unauthorized(code, message string) error {
	return &Error{KindUnauthorized, code, message}
}

// Forbidden reports an action that this user may not take.
func Forbidden(code, message string) error {
	return &Error{KindForbidden, code, message}
}

// NotFound reports a resource that does not exist or that this user may not see.
func NotFound(code, message string) error {
	return &Error{KindNotFound, code, message}
}

// Conflict reports an action that the current state does not allow.
func Conflict(code, message string) error {
	return &Error{KindConflict, code, message}
}

// TooLarge reports input over a size limit.
func TooLarge(code, message string) error {
	return &Error{KindTooLarge, code, message}
}

// RateLimited reports too many requests. The app's offline queue retries these.
func RateLimited(code, message string) error {
	return &Error{KindRateLimited, code, message}
}

// Unavailable reports a failed dependency. Combine it with the cause through errors.Join, so that
// the cause is logged.
func Unavailable(code, message string) error {
	return &Error{KindUnavailable, code, message}
}
