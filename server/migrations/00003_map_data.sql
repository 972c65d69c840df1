-- +goose Up

-- One row per named extract. Bars and streets have separate snapshot times because
-- `import-osm --bars-only` leaves the streets as they are.
CREATE TABLE import_sources (
    id                  integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name                text NOT NULL UNIQUE CHECK (name <> ''),
    snapshot_at         timestamptz NOT NULL,
    streets_snapshot_at timestamptz,
    -- Incremented with every write of the source's tiles, which invalidates the routers' caches.
    streets_revision    integer NOT NULL DEFAULT 0
);

CREATE SEQUENCE user_bar_ids;

CREATE TABLE bars (
    id            text COLLATE "C" PRIMARY KEY DEFAULT 'u-' || nextval('user_bar_ids')
                  CHECK (id ~ '^[nwru]-[0-9]+$'),
    name          text NOT NULL CHECK (name <> ''),
    search_name   text COLLATE "C" NOT NULL,
    kind          text NOT NULL CHECK (kind IN ('pub', 'bar', 'cocktail', 'club', 'other')),
    lat           double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon           double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    opening_hours text,
    time_zone     text NOT NULL,
    address       text,
    street        text,
    map_tags      jsonb NOT NULL DEFAULT '[]',
    is_hidden     boolean NOT NULL DEFAULT false,
    is_public     boolean NOT NULL DEFAULT true,
    created_by    uuid REFERENCES users ON DELETE SET NULL,
    fetched_at    timestamptz NOT NULL
);
CREATE INDEX bars_location_idx ON bars USING gist (point(lon, lat));
CREATE INDEX bars_search_name_idx ON bars (search_name);
CREATE INDEX bars_created_by_idx ON bars (created_by) WHERE created_by IS NOT NULL;

-- The bars that the latest snapshot of each source lists.
CREATE TABLE source_bars (
    source_id integer NOT NULL REFERENCES import_sources ON DELETE CASCADE,
    bar_id    text COLLATE "C" NOT NULL REFERENCES bars ON DELETE CASCADE,
    PRIMARY KEY (source_id, bar_id)
);

-- Towns come from GeoNames (id g-N); neighbourhoods and stations from OpenStreetMap.
CREATE TABLE places (
    id         text COLLATE "C" PRIMARY KEY,
    kind       text NOT NULL CHECK (kind IN ('town', 'neighbourhood', 'station')),
    name       text NOT NULL CHECK (name <> ''),
    region     text NOT NULL,
    country    text NOT NULL,
    lat        double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon        double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    population integer NOT NULL CHECK (population >= 0),
    time_zone  text NOT NULL,
    fetched_at timestamptz NOT NULL
);
CREATE INDEX places_town_location_idx ON places USING gist (point(lon, lat)) WHERE kind = 'town';

-- Every folded name of a place. The C collation lets the indexes serve prefix ranges. A name with
-- one typo keeps its length within one, and its first or second half, so the head or tail index finds it.
CREATE TABLE place_names (
    search_name text COLLATE "C" NOT NULL,
    place_id    text COLLATE "C" NOT NULL REFERENCES places ON DELETE CASCADE,
    is_primary  boolean NOT NULL,
    -- Copies from places, so that search ranks thousands of prefix matches without a join.
    population  integer NOT NULL,
    lat         double precision NOT NULL,
    lon         double precision NOT NULL,
    PRIMARY KEY (search_name, place_id)
);
CREATE INDEX place_names_head_idx ON place_names (length(search_name), search_name);
CREATE INDEX place_names_tail_idx ON place_names (length(search_name), reverse(search_name));
CREATE INDEX place_names_place_id_idx ON place_names (place_id);

-- The walkable streets of one source inside one grid cell, in the encoding of package streettile.
CREATE TABLE street_tiles (
    tile_key  integer NOT NULL,
    source_id integer NOT NULL REFERENCES import_sources ON DELETE CASCADE,
    data      bytea NOT NULL,
    PRIMARY KEY (tile_key, source_id)
);
CREATE INDEX street_tiles_source_id_idx ON street_tiles (source_id);
ALTER TABLE street_tiles ALTER COLUMN data SET STORAGE EXTERNAL;

-- Returns the town nearest to a position, or no row when the gazetteer is empty. The index orders by
-- degrees, so its candidates, from both sides of the 180th meridian, are ranked again by true angle.
-- +goose StatementBegin
CREATE FUNCTION find_nearest_town(origin_lat double precision, origin_lon double precision)
RETURNS SETOF places LANGUAGE sql STABLE ROWS 1 AS $$
    SELECT * FROM (
        (SELECT * FROM places WHERE kind = 'town'
         ORDER BY point(lon, lat) <-> point(origin_lon, origin_lat) LIMIT 4)
        UNION ALL
        (SELECT * FROM places WHERE kind = 'town' AND abs(origin_lon) > 170
         ORDER BY point(lon, lat) <-> point(origin_lon - 360 * sign(origin_lon), origin_lat) LIMIT 4)
    ) AS candidates
    ORDER BY sind(lat) * sind(origin_lat) + cosd(lat) * cosd(origin_lat) * cosd(lon - origin_lon) DESC
    LIMIT 1
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION find_nearest_town;
DROP TABLE street_tiles, place_names, places, source_bars, bars, import_sources;
DROP SEQUENCE user_bar_ids;
