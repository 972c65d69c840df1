-- +goose Up
CREATE TABLE crawls (
    id                uuid PRIMARY KEY,
    organiser_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    title             text        NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
    mode              text        NOT NULL CHECK (mode IN ('plain', 'race', 'golf')),
    state             text        NOT NULL CHECK (state IN ('draft', 'upcoming', 'live', 'finished', 'cancelled')),
    start_at          timestamptz NOT NULL,
    started_at        timestamptz,
    finished_at       timestamptz,
    vibe              text,
    generated         boolean     NOT NULL,
    is_surprise       boolean     NOT NULL,
    join_code         text UNIQUE CHECK (char_length(join_code) = 8),
    -- version counts edits of the plan; revision counts every change to the crawl and its child rows.
    version           integer     NOT NULL,
    revision          bigint      NOT NULL,
    route_distance_m  integer,
    route_duration_s  integer,
    route_geometry    text,
    route_is_estimate boolean     NOT NULL,
    winner_team_id    uuid,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    CHECK ((started_at IS NOT NULL) = (state IN ('live', 'finished'))),
    CHECK ((finished_at IS NOT NULL) = (state = 'finished')),
    CHECK (mode = 'race' OR NOT is_surprise)
);
CREATE INDEX crawls_organiser_idx ON crawls (organiser_id);
CREATE INDEX crawls_live_idx ON crawls (started_at) WHERE state = 'live';

CREATE TABLE stops (
    id              uuid PRIMARY KEY,
    crawl_id        uuid    NOT NULL REFERENCES crawls ON DELETE CASCADE,
    bar_id          text    NOT NULL REFERENCES bars,
    position        integer NOT NULL CHECK (position BETWEEN 0 AND 17),
    minutes         integer NOT NULL CHECK (minutes BETWEEN 10 AND 120),
    par             integer NOT NULL CHECK (par BETWEEN 1 AND 6),
    clue            text    NOT NULL CHECK (char_length(clue) <= 300),
    challenge_text  text    NOT NULL CHECK (char_length(challenge_text) <= 300),
    -- The leg is the walk from the previous stop; it is empty for position 0.
    leg_distance_m  integer NOT NULL,
    leg_duration_s  integer NOT NULL,
    leg_geometry    text    NOT NULL,
    leg_is_estimate boolean NOT NULL,
    -- The stop's bar until replaced_at, at which a check-in that was queued meanwhile still counts.
    previous_bar_id text REFERENCES bars,
    replaced_at     timestamptz,
    CHECK ((previous_bar_id IS NULL) = (replaced_at IS NULL)),
    UNIQUE (crawl_id, position) DEFERRABLE INITIALLY DEFERRED,
    UNIQUE (crawl_id, bar_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX stops_bar_idx ON stops (bar_id);

CREATE TABLE teams (
    id       uuid PRIMARY KEY,
    crawl_id uuid    NOT NULL REFERENCES crawls ON DELETE CASCADE,
    position integer NOT NULL,
    name     text    NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    color    text    NOT NULL
);
CREATE INDEX teams_crawl_idx ON teams (crawl_id);

ALTER TABLE crawls ADD FOREIGN KEY (winner_team_id) REFERENCES teams ON DELETE SET NULL;
CREATE INDEX crawls_winner_team_idx ON crawls (winner_team_id) WHERE winner_team_id IS NOT NULL;

-- Game rows reference the participant, not the user, so results survive an account deletion.
CREATE TABLE participants (
    id              uuid PRIMARY KEY,
    crawl_id        uuid        NOT NULL REFERENCES crawls ON DELETE CASCADE,
    user_id         uuid REFERENCES users ON DELETE SET NULL,
    team_id         uuid REFERENCES teams ON DELETE SET NULL,
    status          text        NOT NULL CHECK (status IN ('invited', 'joined', 'declined', 'left', 'removed', 'withdrawn')),
    is_route_author boolean     NOT NULL,
    joined_at       timestamptz,
    left_at         timestamptz,
    is_winner       boolean     NOT NULL,
    golf_score      integer,
    -- A copy of crawls.finished_at for those who were members at the finish. The feed pages by it.
    finished_at     timestamptz,
    sequence        bigint GENERATED ALWAYS AS IDENTITY,
    created_at      timestamptz NOT NULL,
    UNIQUE (crawl_id, user_id)
);
CREATE INDEX participants_user_idx ON participants (user_id, status) INCLUDE (crawl_id);
CREATE INDEX participants_finished_idx ON participants (user_id, finished_at DESC, crawl_id DESC) WHERE finished_at IS NOT NULL;
CREATE INDEX participants_unfinished_idx ON participants (user_id) INCLUDE (crawl_id) WHERE finished_at IS NULL;
CREATE INDEX participants_team_idx ON participants (team_id) WHERE team_id IS NOT NULL;

CREATE TABLE check_ins (
    id          uuid PRIMARY KEY,
    user_id     uuid             NOT NULL REFERENCES users ON DELETE CASCADE,
    bar_id      text             NOT NULL REFERENCES bars,
    crawl_id    uuid REFERENCES crawls ON DELETE SET NULL,
    stop_id     uuid REFERENCES stops ON DELETE SET NULL,
    lat         double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon         double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    accuracy_m  double precision NOT NULL CHECK (accuracy_m >= 0),
    occurred_at timestamptz      NOT NULL,
    created_at  timestamptz      NOT NULL
);
CREATE INDEX check_ins_user_idx ON check_ins (user_id, occurred_at DESC, id DESC);
CREATE INDEX check_ins_bar_idx ON check_ins (bar_id, user_id, occurred_at);
CREATE INDEX check_ins_crawl_idx ON check_ins (crawl_id) WHERE crawl_id IS NOT NULL;
CREATE INDEX check_ins_stop_idx ON check_ins (stop_id) WHERE stop_id IS NOT NULL;

-- A visit links a check-in to a stop. Its own occurred_at is the time that a race uses.
CREATE TABLE stop_visits (
    stop_id        uuid        NOT NULL REFERENCES stops ON DELETE CASCADE,
    participant_id uuid        NOT NULL REFERENCES participants ON DELETE CASCADE,
    crawl_id       uuid        NOT NULL REFERENCES crawls ON DELETE CASCADE,
    check_in_id    uuid REFERENCES check_ins ON DELETE SET NULL,
    occurred_at    timestamptz NOT NULL,
    sequence       bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (stop_id, participant_id)
);
CREATE INDEX stop_visits_crawl_idx ON stop_visits (crawl_id);
CREATE INDEX stop_visits_participant_idx ON stop_visits (participant_id);
CREATE INDEX stop_visits_check_in_idx ON stop_visits (check_in_id);

CREATE TABLE stop_unlocks (
    stop_id    uuid        NOT NULL REFERENCES stops ON DELETE CASCADE,
    team_id    uuid        NOT NULL REFERENCES teams ON DELETE CASCADE,
    crawl_id   uuid        NOT NULL REFERENCES crawls ON DELETE CASCADE,
    kind       text        NOT NULL CHECK (kind IN ('solved', 'revealed')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (team_id, stop_id)
);
CREATE INDEX stop_unlocks_crawl_idx ON stop_unlocks (crawl_id);
CREATE INDEX stop_unlocks_stop_idx ON stop_unlocks (stop_id);

CREATE TABLE sabotages (
    id             uuid PRIMARY KEY,
    crawl_id       uuid        NOT NULL REFERENCES crawls ON DELETE CASCADE,
    from_team_id   uuid        NOT NULL REFERENCES teams ON DELETE CASCADE,
    to_team_id     uuid        NOT NULL REFERENCES teams ON DELETE CASCADE,
    participant_id uuid        NOT NULL REFERENCES participants ON DELETE CASCADE,
    kind           text        NOT NULL CHECK (kind = 'freeze'),
    created_at     timestamptz NOT NULL,
    CHECK (from_team_id <> to_team_id)
);
CREATE INDEX sabotages_crawl_idx ON sabotages (crawl_id);

CREATE TABLE golf_scores (
    stop_id            uuid        NOT NULL REFERENCES stops ON DELETE CASCADE,
    participant_id     uuid        NOT NULL REFERENCES participants ON DELETE CASCADE,
    crawl_id           uuid        NOT NULL REFERENCES crawls ON DELETE CASCADE,
    -- NULL is a skipped hole.
    sips               integer CHECK (sips BETWEEN 1 AND 20),
    is_organiser_entry boolean     NOT NULL,
    occurred_at        timestamptz NOT NULL,
    PRIMARY KEY (stop_id, participant_id)
);
CREATE INDEX golf_scores_crawl_idx ON golf_scores (crawl_id);
CREATE INDEX golf_scores_participant_idx ON golf_scores (participant_id);

CREATE TABLE challenge_completions (
    stop_id        uuid        NOT NULL REFERENCES stops ON DELETE CASCADE,
    participant_id uuid        NOT NULL REFERENCES participants ON DELETE CASCADE,
    crawl_id       uuid        NOT NULL REFERENCES crawls ON DELETE CASCADE,
    occurred_at    timestamptz NOT NULL,
    PRIMARY KEY (stop_id, participant_id)
);
CREATE INDEX challenge_completions_crawl_idx ON challenge_completions (crawl_id);
CREATE INDEX challenge_completions_participant_idx ON challenge_completions (participant_id);

-- Unlogged: each phone resends its position, so it need not survive a crash, and it stays out of WAL archives.
CREATE UNLOGGED TABLE positions (
    crawl_id    uuid             NOT NULL REFERENCES crawls ON DELETE CASCADE,
    user_id     uuid             NOT NULL REFERENCES users ON DELETE CASCADE,
    lat         double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon         double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    recorded_at timestamptz      NOT NULL,
    PRIMARY KEY (crawl_id, user_id)
) WITH (fillfactor = 70);
CREATE INDEX positions_user_idx ON positions (user_id);

-- users.points_total equals the sum of a user's rows. created_at is the time of the action, not of its upload.
CREATE TABLE point_events (
    id          uuid PRIMARY KEY,
    user_id     uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    crawl_id    uuid REFERENCES crawls ON DELETE SET NULL,
    reason      text        NOT NULL CHECK (reason IN ('checkin', 'challenge', 'race_win', 'golf_win')),
    points      integer     NOT NULL CHECK (points > 0),
    created_at  timestamptz NOT NULL
);
CREATE INDEX point_events_user_idx ON point_events (user_id, created_at) INCLUDE (points);
CREATE INDEX point_events_crawl_idx ON point_events (crawl_id) WHERE crawl_id IS NOT NULL;
CREATE UNIQUE INDEX point_events_win_idx ON point_events (crawl_id, user_id) WHERE reason IN ('race_win', 'golf_win');

-- +goose Down
DROP TABLE point_events, positions, challenge_completions, golf_scores, sabotages, stop_unlocks, stop_visits,
    check_ins, participants, teams, stops, crawls;
