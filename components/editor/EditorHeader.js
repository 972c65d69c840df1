import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, TextInput, View } from 'react-native';

import { TITLE_MAX_LENGTH } from '../../constants/crawlLimits';
import { colors, fonts, sizes, spacing } from '../../styles';
import BackButton from '../BackButton';
import IconButton from '../IconButton';

/** The header, whose title is edited in place. `onOpenMenu` is absent until the first save. */
export default function EditorHeader({ title, onChangeTitle, isInviting, onInvite, onOpenMenu }) {
  return (
    <View style={styles.header}>
      <BackButton />
      <TextInput
        aria-label="Title"
        value={title}
        onChangeText={onChangeTitle}
        placeholder="Name your crawl"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.textAccent}
        keyboardAppearance="dark"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={TITLE_MAX_LENGTH}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, !title.trim() && styles.invalid]}
      />
      <IconButton icon={UserPlus} label="Invite friends" loading={isInviting} onPress={onInvite} />
      {onOpenMenu && <IconButton icon={Ellipsis} label="More options" onPress={onOpenMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.xs,
    padding: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderStrong,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 18,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalid: { borderBottomColor: colors.danger },
});
