-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    username              text NOT NULL UNIQUE CHECK (username = lower(username) AND char_length(username) BETWEEN 3 AND 20),
    display_name          text NOT NULL CHECK (display_name <> ''),
    -- NULL for an Apple account whose identity token carried no verified address.
    email                 text UNIQUE,
    avatar_color          smallint NOT NULL DEFAULT 0 CHECK (avatar_color BETWEEN 0 AND 7),
    avatar_key            text,
    birth_date            date NOT NULL,
    country               text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    share_location        boolean NOT NULL DEFAULT false,
    notifications_enabled boolean NOT NULL DEFAULT true,
    points_total          integer NOT NULL DEFAULT 0 CHECK (points_total >= 0),
    created_at            timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE email_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL CHECK (attempt_count >= 0),
    expires_at    timestamptz NOT NULL
);

-- A verified email address or Apple identity that has no account yet.
CREATE TABLE pending_sign_ups (
    token_hash          bytea PRIMARY KEY,
    email               text,
    apple_subject       text,
    apple_refresh_token text,
    expires_at          timestamptz NOT NULL,
    CHECK (email IS NOT NULL OR apple_subject IS NOT NULL)
);

CREATE TABLE apple_identities (
    subject       text PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token text
);
CREATE INDEX apple_identities_user_id_idx ON apple_identities (user_id);

CREATE TABLE friendships (
    id           uuid PRIMARY KEY,
    requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status       text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
    created_at   timestamptz NOT NULL,
    CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX friendships_pair_key ON friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX friendships_requester_id_idx ON friendships (requester_id, status, addressee_id);
CREATE INDEX friendships_addressee_id_idx ON friendships (addressee_id, status, requester_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id, blocker_id);

-- Accepted friendships, one row for each direction. A block deletes the friendship, so no pair here is blocked.
CREATE VIEW friend_pairs (user_id, friend_id) AS
    SELECT requester_id, addressee_id FROM friendships WHERE status = 'accepted'
    UNION ALL
    SELECT addressee_id, requester_id FROM friendships WHERE status = 'accepted';

-- Blocks, one row for each direction.
CREATE VIEW blocked_pairs (user_id, other_id) AS
    SELECT blocker_id, blocked_id FROM blocks
    UNION ALL
    SELECT blocked_id, blocker_id FROM blocks;

-- +goose Down
DROP VIEW blocked_pairs, friend_pairs;
DROP TABLE blocks, friendships, apple_identities, pending_sign_ups, email_codes, sessions, users;
