// An invented city for the Welcome screen: a rotated, gently bent street grid centred on (0, 0).
const BLOCK_SIZE = 52;
const GRID_EXTENT = 9;
const ROTATION_RAD = -0.42;
const SAMPLES_PER_BLOCK = 4;

const GRID_INDEXES = Array.from({ length: 2 * GRID_EXTENT + 1 }, (_, index) => index - GRID_EXTENT);
const PARK_BLOCKS = new Set(['-1,-2', '0,-3', '-1,-3', '1,1', '-4,0', '3,-1', '-2,-6', '-1,4']);

/** Converts a grid position, in blocks, to artwork coordinates. */
function projectPoint([column, row]) {
  const x = (column + 0.3 * Math.sin(row * 0.62) + 0.12 * Math.sin(column * 2.1)) * BLOCK_SIZE;
  const y = (row + 0.22 * Math.sin(column * 0.55 + 1) + 0.1 * Math.sin(row * 1.7)) * BLOCK_SIZE;
  return {
    x: x * Math.cos(ROTATION_RAD) - y * Math.sin(ROTATION_RAD),
    y: x * Math.sin(ROTATION_RAD) + y * Math.cos(ROTATION_RAD),
  };
}

function createPath(gridPoints) {
  const points = gridPoints.map(projectPoint).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${points.join('L')}`;
}

/** A path through `waypoints` that bends with the grid. */
function createStreetPath(waypoints) {
  const samples = waypoints.slice(1).flatMap(([column, row], index) => {
    const [fromColumn, fromRow] = waypoints[index];
    const count = Math.ceil(Math.hypot(column - fromColumn, row - fromRow) * SAMPLES_PER_BLOCK);
    return Array.from({ length: count }, (_, step) => [
      fromColumn + ((column - fromColumn) * (step + 1)) / count,
      fromRow + ((row - fromRow) * (step + 1)) / count,
    ]);
  });
  return createPath([waypoints[0], ...samples]);
}

function createRectanglePath(left, top, right, bottom) {
  return `${createPath([
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ])}Z`;
}

/** Three buildings whose proportions vary with the block's position. */
function createBuildingsPath([column, row]) {
  const splitX = column + 0.5 + 0.16 * Math.sin(column * 12.9 + row * 78.2);
  const splitY = row + 0.5 + 0.18 * Math.sin(column * 39.3 + row * 11.1);
  return [
    createRectanglePath(column + 0.15, row + 0.15, splitX - 0.03, row + 0.85),
    createRectanglePath(splitX + 0.03, row + 0.15, column + 0.85, splitY - 0.03),
    createRectanglePath(splitX + 0.03, splitY + 0.03, column + 0.85, row + 0.85),
  ].join('');
}

function createParkPath([column, row]) {
  return createRectanglePath(column + 0.1, row + 0.1, column + 0.9, row + 0.9);
}

function createCrossingPath(index) {
  const [start, end] = [-GRID_EXTENT, GRID_EXTENT];
  return [
    createStreetPath([
      [index, start],
      [index, end],
    ]),
    createStreetPath([
      [start, index],
      [end, index],
    ]),
  ].join('');
}

// prettier-ignore
const ROUTE = [[3, -2], [1, -2], [1, -1], [-1, -1], [-2, -1], [-2, 0], [-3, 0], [-3, 1], [-1, 1], [-1, 2], [0, 2], [0, 3], [1, 3]];
// prettier-ignore
const RIVER = [[3.2, -9], [4.6, -4], [4.4, -1], [3.4, 1.6], [3.5, 5], [5, 9]];
const STOPS = [
  { kind: 'pub', position: [3, -2] },
  { kind: 'bar', position: [0, -1] },
  { kind: 'cocktail', position: [-2, -1] },
  { kind: 'pub', position: [-2, 1] },
  { kind: 'club', position: [1, 3] },
];

/** The area around (0, 0) that holds the route and its stops. */
export const ROUTE_BOUNDS = { width: 370, height: 400 };

export function createArtworkGeometry() {
  const blocks = GRID_INDEXES.flatMap((column) => GRID_INDEXES.map((row) => [column, row]));
  const isPark = (block) => PARK_BLOCKS.has(block.join());
  return {
    buildings: blocks
      .filter((block) => !isPark(block))
      .map(createBuildingsPath)
      .join(''),
    parks: blocks.filter(isPark).map(createParkPath).join(''),
    river: createStreetPath(RIVER),
    streets: GRID_INDEXES.map(createCrossingPath).join(''),
    mainStreets: [-5, -2, 2, 6].map(createCrossingPath).join(''),
    route: createStreetPath(ROUTE),
    stops: STOPS.map(({ kind, position }) => ({ kind, ...projectPoint(position) })),
  };
}
