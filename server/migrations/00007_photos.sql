-- +goose Up
CREATE TABLE photos (
    id            uuid PRIMARY KEY,
    crawl_id      uuid        NOT NULL REFERENCES crawls ON DELETE CASCADE,
    user_id       uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    -- stop_id decides who may see the photo during a race. bar_id outlives a change of the stop's bar.
    stop_id       uuid REFERENCES stops ON DELETE SET NULL,
    bar_id        text REFERENCES bars,
    storage_key   text        NOT NULL,
    thumbnail_key text        NOT NULL,
    caption       text CHECK (char_length(caption) BETWEEN 1 AND 200),
    width         integer     NOT NULL CHECK (width > 0),
    height        integer     NOT NULL CHECK (height > 0),
    is_hidden     boolean     NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX photos_crawl_idx ON photos (crawl_id, created_at DESC, id DESC);
CREATE INDEX photos_user_idx ON photos (user_id, created_at DESC, id DESC);
CREATE INDEX photos_stop_idx ON photos (stop_id);

-- Triggers queue the removal of stored objects, so that cascading deletes leave none behind.

-- +goose StatementBegin
CREATE FUNCTION queue_photo_object_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO outbox_tasks (kind, payload)
    VALUES ('delete-object', OLD.storage_key), ('delete-object', OLD.thumbnail_key);
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER photos_delete_objects AFTER DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION queue_photo_object_deletion();

-- +goose StatementBegin
CREATE FUNCTION queue_avatar_object_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.avatar_key IS DISTINCT FROM NEW.avatar_key THEN
        INSERT INTO outbox_tasks (kind, payload) VALUES ('delete-object', OLD.avatar_key);
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER users_delete_avatar_object AFTER DELETE OR UPDATE OF avatar_key ON users
    FOR EACH ROW WHEN (OLD.avatar_key IS NOT NULL) EXECUTE FUNCTION queue_avatar_object_deletion();

-- +goose Down
DROP TABLE photos;
DROP FUNCTION queue_photo_object_deletion, queue_avatar_object_deletion CASCADE;
