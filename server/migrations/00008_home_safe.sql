-- +goose Up
CREATE TABLE roll_call_entries (
    crawl_id   uuid        NOT NULL REFERENCES crawls ON DELETE CASCADE,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    status     text        NOT NULL CHECK (status IN ('out', 'heading_home', 'home')),
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (crawl_id, user_id)
);
CREATE INDEX roll_call_entries_user_idx ON roll_call_entries (user_id);

-- +goose Down
DROP TABLE roll_call_entries;
