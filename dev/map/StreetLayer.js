import { useContext, useEffect, useState } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '../../styles';
import { getVisibleRegion } from '../../utils/mapProjection';
import { listStreetTiles, PATH_SCALE } from './streetTiles';
import { getPointsPerMetre, ViewportContext } from './viewport';

// The data holds only streets. Wide strokes under them make the land, fading out at its edge, and
// the dark casing of the roads cuts it into blocks.
const ALL_PATHS = ['minorPath', 'majorPath'];
const STROKES = [
  { paths: ['majorPath'], color: colors.mapBuilding, widthM: 700, minWidth: 16, opacity: 0.25 },
  { paths: ['majorPath'], color: colors.mapBuilding, widthM: 350, minWidth: 8, opacity: 0.35 },
  { paths: ALL_PATHS, color: colors.mapBuilding, widthM: 110, minWidth: 4, opacity: 1 },
  { paths: ['majorPath'], color: colors.mapLand, widthM: 20, minWidth: 0, opacity: 1 },
  { paths: ['minorPath'], color: colors.mapStreet, widthM: 1.6, minWidth: 0.7, opacity: 0.7 },
  { paths: ['majorPath'], color: colors.mapMainStreet, widthM: 7, minWidth: 1.6, opacity: 1 },
];

function useStreetTiles(region, loadStreetTile) {
  const [tiles, setTiles] = useState([]);
  const serializedBounds = JSON.stringify(listStreetTiles(region));

  useEffect(() => {
    let isCurrent = true;
    Promise.allSettled(JSON.parse(serializedBounds).map(loadStreetTile)).then((results) => {
      if (isCurrent) {
        setTiles(results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [serializedBounds, loadStreetTile]);

  return tiles;
}

export default function StreetLayer({ loadStreetTile }) {
  const { camera, size } = useContext(ViewportContext);
  const tiles = useStreetTiles(getVisibleRegion(camera, size), loadStreetTile);
  const pathZoom = camera.scale / PATH_SCALE;
  const pointsPerMetre = getPointsPerMetre(camera);

  const getTransform = ({ origin }) => {
    const x = (origin.x - camera.x) * camera.scale + size.width / 2;
    const y = (origin.y - camera.y) * camera.scale + size.height / 2;
    return `translate(${x} ${y}) scale(${pathZoom})`;
  };

  return (
    <Svg width={size.width} height={size.height}>
      {STROKES.map(({ paths, color, widthM, minWidth, opacity }) => (
        <G
          key={widthM}
          opacity={opacity}
          fill="none"
          stroke={color}
          strokeWidth={Math.max(minWidth, widthM * pointsPerMetre) / pathZoom}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {tiles.map((tile) => (
            <G key={tile.key} transform={getTransform(tile)}>
              {paths.map((pathName) => (
                <Path key={pathName} d={tile[pathName]} />
              ))}
            </G>
          ))}
        </G>
      ))}
    </Svg>
  );
}
