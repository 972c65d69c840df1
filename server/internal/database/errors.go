package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsUniqueViolation reports whether err violates the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == "23505" && pgError.ConstraintName == constraintName
}

// IsForeignKeyViolation reports whether a write referred to a row that no longer exists.
func IsForeignKeyViolation(err error) bool {
	return hasSQLState(err, "23503")
}

// IsInvalidText reports whether a text value held a NUL byte or invalid UTF-8.
func IsInvalidText(err error) bool {
	return hasSQLState(err, "22021", "22P05")
}

// IsTransient reports whether the same request may succeed later: a lost connection, a
// deadlock, exhausted resources or a restart.
func IsTransient(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		hasSQLState(err, "08", "40", "53", "57")
}

func hasSQLState(err error, prefixes ...string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return false
	}
	for _, prefix := range prefixes {
		if strings.HasPrefix(pgError.Code, prefix) {
			return true
		}
	}
	return false
}
