import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TITLE_MAX_LENGTH } from '../../constants/crawlLimits';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, maxFontScales, sizes, spacing } from '../../styles';
import BackButton from '../BackButton';
import IconButton from '../IconButton';
import Text from '../Text';
import TextField from '../TextField';
import Touchable from '../Touchable';

const ONE_LINE_TITLE_LENGTH = 17;

/** The header, whose title is edited in place. `onOpenMenu` is absent until the first save. */
export default function EditorHeader({ title, onChangeTitle, isInviting, onInvite, onOpenMenu }) {
  const [isRenaming, setIsRenaming] = useState(false);
  const isTitleLong = title.length > ONE_LINE_TITLE_LENGTH;
  const isTitleSmall = useIsNarrowScreen() || isTitleLong;
  const { isLargeText } = useLargeTextLayout();
  const isBlank = !title.trim();

  if (isRenaming) {
    const finishRenaming = () => setIsRenaming(false);
    return (
      <View style={styles.header}>
        <TextField
          label="Title"
          hideLabel
          placeholder="Name your crawl"
          value={title}
          onChangeText={onChangeTitle}
          onBlur={finishRenaming}
          maxLength={TITLE_MAX_LENGTH}
          maxFontSizeMultiplier={maxFontScales.pinned}
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
          right={
            <IconButton
              icon={Check}
              label="Done renaming"
              variant="primary"
              onPress={finishRenaming}
            />
          }
          style={styles.field}
        />
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <BackButton />
      <Touchable
        aria-label={`Rename ${title}`}
        onPress={() => setIsRenaming(true)}
        style={styles.title}
      >
        <Text
          variant={isTitleSmall ? 'smallStrong' : 'subheading'}
          color={isBlank ? colors.danger : colors.text}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.pinned}
          style={styles.titleText}
        >
          {isBlank ? 'Name your crawl' : title}
        </Text>
        {!(isLargeText && isTitleLong) && (
          <View>
            <Pencil size={14} color={colors.textMuted} />
          </View>
        )}
      </Touchable>
      <IconButton icon={UserPlus} label="Invite friends" loading={isInviting} onPress={onInvite} />
      {onOpenMenu && <IconButton icon={Ellipsis} label="More options" onPress={onOpenMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  field: { flex: 1 },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: spacing.xs,
  },
  titleText: { flexShrink: 1, minWidth: 0 },
});
