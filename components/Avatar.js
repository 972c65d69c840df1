import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, fonts } from '../styles';
import Text from './Text';

/** `user` is a UserSummary. The avatar is decorative: the caller displays or labels the name. */
export default function Avatar({ user, size = 40, style }) {
  const [initial = '?'] = user.displayName.trim();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const backgroundColor = avatarColors[user.avatarColor] ?? colors.textMuted;

  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor }, style]}>
      <Text
        color={colors.textInverse}
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.56 }]}
      >
        {initial.toUpperCase()}
      </Text>
      {user.avatarUrl ? (
        <Image
          // The signature in the query string changes on every response; the path does not.
          source={{ uri: user.avatarUrl, cacheKey: user.avatarUrl.split('?')[0] }}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { fontFamily: fonts.bold },
});
