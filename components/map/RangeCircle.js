import { useServices } from '../../context/ServicesContext';
import { colors, getTint } from '../../styles';
import { memoByValue } from './memoByValue';

function RangeCircle({ center, radiusM }) {
  const { Circle } = useServices().map;
  return (
    <Circle
      center={center}
      radiusM={radiusM}
      strokeColor={colors.success}
      fillColor={getTint(colors.success)}
    />
  );
}

export default memoByValue(RangeCircle);
