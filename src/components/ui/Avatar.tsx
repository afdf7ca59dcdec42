import { Image, StyleSheet, View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Arabic letters would join into a word, so an Arabic name gives only its first. */
function initialsOf(name: string) {
  const [first = '', second = ''] = name.split(/\s+/).map(word => [...word][0]);
  return (/[a-z]/i.test(first) ? first + second : first).toUpperCase();
}

interface Props {
  /** Null for a user who has deleted their account. */
  user: { displayName: string; avatarUrl: string | null } | null;
  size?: number;
}

export function Avatar({ user, size = 44 }: Props) {
  const fontSize = Math.round(size * 0.36);
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
      {user ? (
        <Text
          weight="bold"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.5 }}
        >
          {initialsOf(user.displayName)}
        </Text>
      ) : (
        <Icon name="account-off-outline" size={size / 2} color="accent" />
      )}
      {!!user?.avatarUrl && (
        <Image source={{ uri: user.avatarUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
}));
