-- +goose Up
-- Checking this reference locks the user's row. A write claims its key first, and the crawl's lock
-- must precede the user's, so the check waits for the commit.
ALTER TABLE idempotency_keys ALTER CONSTRAINT idempotency_keys_user_id_fkey DEFERRABLE INITIALLY DEFERRED;

-- +goose Down
ALTER TABLE idempotency_keys ALTER CONSTRAINT idempotency_keys_user_id_fkey NOT DEFERRABLE;
