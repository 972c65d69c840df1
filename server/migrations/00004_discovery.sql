-- +goose Up
CREATE TABLE favourites (
    user_id    uuid             NOT NULL REFERENCES users ON DELETE CASCADE,
    bar_id     text COLLATE "C" NOT NULL REFERENCES bars ON DELETE CASCADE,
    created_at timestamptz      NOT NULL,
    PRIMARY KEY (user_id, bar_id)
);
CREATE INDEX favourites_bar_idx ON favourites (bar_id);

CREATE TABLE tag_votes (
    bar_id     text COLLATE "C" NOT NULL REFERENCES bars ON DELETE CASCADE,
    tag        text             NOT NULL CHECK (tag IN ('cheap', 'dive', 'cocktails', 'dancing')),
    user_id    uuid             NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz      NOT NULL,
    PRIMARY KEY (bar_id, tag, user_id)
);
CREATE INDEX tag_votes_user_idx ON tag_votes (user_id);

-- +goose Down
DROP TABLE tag_votes, favourites;
