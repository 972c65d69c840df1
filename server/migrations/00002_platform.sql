-- +goose Up
CREATE TABLE idempotency_keys (
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    operation  text        NOT NULL,
    key        text        NOT NULL,
    -- NULL only inside the transaction that claimed the key.
    result     text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, operation, key)
);
CREATE INDEX idempotency_keys_created_at_idx ON idempotency_keys (created_at);

CREATE TABLE rate_limits (
    key_hash      text PRIMARY KEY,
    request_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE outbox_tasks (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind          text    NOT NULL,
    payload       text    NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    -- NULL is due at once.
    run_at        timestamptz
);

-- +goose Down
DROP TABLE outbox_tasks, rate_limits, idempotency_keys;
