import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEAM_COUNT, TEAM_NAME_MAX_LENGTH } from '../../constants/crawlLimits';
import { colors, radius, sizes, spacing, teamColors } from '../../styles';
import { addTeam } from '../../utils/plan';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import TextField from '../TextField';
import Touchable from '../Touchable';

export default function TeamsSheet({ visible, onClose, ...formProps }) {
  return (
    <Sheet
      visible={visible}
      title="Teams"
      subtitle="Friends can pick a team when they join."
      onClose={onClose}
    >
      <TeamsForm {...formProps} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

function TeamsForm({ initialTeams, onChange, isSaving, onAssignPlayers }) {
  const [teams, setTeams] = useState(initialTeams);
  const [paletteIndex, setPaletteIndex] = useState(null);

  function changeTeams(nextTeams) {
    setTeams(nextTeams);
    setPaletteIndex(null);
    onChange(nextTeams);
  }

  const renameTeam = (team, name) =>
    changeTeams(teams.map((other) => (other === team ? { ...team, name } : other)));

  // A team that already has the colour takes this team's old one, so colours stay distinct.
  const recolorTeam = (team, color) =>
    changeTeams(
      teams.map((other) => {
        if (other === team) return { ...team, color };
        return other.color === color ? { ...other, color: team.color } : other;
      }),
    );

  return (
    <>
      {teams.map((team, index) => (
        <View key={index} style={styles.team}>
          <View style={styles.row}>
            <IconButton
              icon={Palette}
              label={`Colour of team ${index + 1}: ${team.color}`}
              color={colors.textInverse}
              onPress={() => setPaletteIndex(paletteIndex === index ? null : index)}
              style={[styles.rowButton, { backgroundColor: teamColors[team.color] }]}
            />
            <TextField
              label={`Name of team ${index + 1}`}
              hideLabel
              placeholder="Team name"
              value={team.name}
              onChangeText={(name) => renameTeam(team, name)}
              maxLength={TEAM_NAME_MAX_LENGTH}
              error={team.name.trim() ? undefined : 'Give this team a name.'}
              style={styles.name}
            />
            {teams.length > TEAM_COUNT.min && (
              <IconButton
                icon={X}
                label={`Remove team ${index + 1}`}
                onPress={() => changeTeams(teams.filter((other) => other !== team))}
                style={styles.rowButton}
              />
            )}
          </View>
          {paletteIndex === index && (
            <ColorPicker value={team.color} onChange={(color) => recolorTeam(team, color)} />
          )}
        </View>
      ))}
      <ButtonRow>
        {teams.length < TEAM_COUNT.max && (
          <Button
            label="Add team"
            icon={Plus}
            variant="secondary"
            compact
            onPress={() => changeTeams(addTeam(teams))}
          />
        )}
        <Button
          label="Assign players"
          icon={Users}
          variant="secondary"
          compact
          loading={isSaving}
          onPress={onAssignPlayers}
        />
      </ButtonRow>
    </>
  );
}

function ColorPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Team colour" style={styles.palette}>
      {Object.entries(teamColors).map(([name, backgroundColor]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.swatch, { backgroundColor }]}
        >
          {name === value && <Check size={sizes.icon} color={colors.textInverse} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  team: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  rowButton: { marginTop: (sizes.control - sizes.touchTarget) / 2 },
  name: { flex: 1 },
  palette: {
    maxWidth: 4 * (sizes.touchTarget + spacing.md),
    marginLeft: sizes.touchTarget + spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
  },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
