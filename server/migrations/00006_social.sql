-- +goose Up
CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('friend_request', 'friend_accepted', 'invitation', 'crawl_started',
                                             'crawl_cancelled', 'plan_changed', 'freeze', 'result', 'announcement')),
    actor_id   uuid REFERENCES users ON DELETE CASCADE,
    crawl_id   uuid REFERENCES crawls ON DELETE CASCADE,
    text       text NOT NULL,
    is_read    boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user_id_idx ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_actor_id_idx ON notifications (actor_id);
CREATE INDEX notifications_crawl_id_idx ON notifications (crawl_id);
CREATE INDEX notifications_created_at_idx ON notifications (created_at);

CREATE TABLE reports (
    id             uuid PRIMARY KEY,
    reporter_id    uuid REFERENCES users ON DELETE SET NULL,
    target_kind    text NOT NULL CHECK (target_kind IN ('user', 'bar', 'photo')),
    target_id      text NOT NULL,
    -- The reported user, or the uploader of the reported photo. The report is deleted with their account.
    target_user_id uuid REFERENCES users ON DELETE CASCADE,
    reason         text NOT NULL CHECK (reason IN ('inappropriate', 'harassment', 'spam', 'closed', 'wrong_details', 'other')),
    details        text NOT NULL CHECK (char_length(details) <= 500),
    created_at     timestamptz NOT NULL,
    resolution     text CHECK (resolution IN ('dismiss', 'remove', 'delete-account')),
    resolved_at    timestamptz,
    CHECK ((resolution IS NULL) = (resolved_at IS NULL)),
    CHECK ((target_kind = 'bar') = (target_user_id IS NULL))
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_kind, target_id, reporter_id) WHERE resolved_at IS NULL;
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);
CREATE INDEX reports_target_user_id_idx ON reports (target_user_id);

-- +goose Down
DROP TABLE reports, notifications;
