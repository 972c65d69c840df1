import { StyleSheet, View } from 'react-native';

import { colors, getTint, radius, sizes, spacing, teamColors } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import Text from '../Text';
import Touchable from '../Touchable';
import WrapRow from '../WrapRow';

/** Chooses at most one of `teams`. Tapping the chosen one calls `onChange(undefined)`. */
export default function TeamChips({ teams, teamId, playerName, disabled, onChange }) {
  return (
    <WrapRow>
      {teams.map((team) => {
        const isSelected = team.id === teamId;
        const color = teamColors[team.color];
        return (
          <Touchable
            key={team.id}
            role="checkbox"
            aria-label={[playerName, team.name].filter(Boolean).join(': ')}
            aria-checked={isSelected}
            disabled={disabled}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onChange(isSelected ? undefined : team.id);
            }}
          >
            <View style={[styles.chip, { backgroundColor: isSelected ? color : getTint(color) }]}>
              <Text variant="smallStrong" color={isSelected ? colors.textInverse : color}>
                {team.name}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
