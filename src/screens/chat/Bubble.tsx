import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { Column, IconDisc, Row, Tap, Text, type IconName } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { radius, space, themedStyles, TOUCH_TARGET, useTheme } from '../../theme';
import { timeOf, type Entry, type Mark } from './entries';
import { MarkIcon } from './MarkIcon';

export interface BubbleProps {
  entry: Entry;
  /** Only the user's own messages have one. */
  mark?: Mark;
}

/** What a tap on the bubble does, if anything. */
interface Action {
  label: string;
  onPress?(): void;
}

export function Bubble({
  entry,
  mark,
  label,
  onPress,
  style,
  children,
}: PropsWithChildren<BubbleProps & Partial<Action> & { style?: StyleProp<ViewStyle> }>) {
  const { t, format } = useWords();
  const styles = useStyles();
  const look = [styles.bubble, mark && styles.mine, style];
  if (!label || !onPress) return <View style={look}>{children}</View>;
  const hint = dotted(format.clock(timeOf(entry)), mark && t(`chat.marks.${mark}`));
  return (
    <Tap wide label={label} accessibilityHint={hint} onPress={onPress} style={look}>
      {children}
    </Tap>
  );
}

/** The time, and how far the message has got. */
export function Stamp({ entry, mark, onPhoto }: BubbleProps & { onPhoto?: boolean }) {
  const { format } = useWords();
  const styles = useStyles();
  const color = mark || onPhoto ? 'onFill' : 'muted';
  return (
    <Row gap="xs" justify="flex-end" style={onPhoto ? styles.onPhoto : styles.stamp}>
      <Text variant="caption" color={color}>
        {format.clock(timeOf(entry))}
      </Text>
      {mark && <MarkIcon mark={mark} color={color} />}
    </Row>
  );
}

export const TextBubble = ({ body, ...bubble }: BubbleProps & { body: string }) => (
  <Bubble {...bubble}>
    <Text written selectable color={bubble.mark ? 'onFill' : 'text'}>
      {body}
    </Text>
    <Stamp {...bubble} />
  </Bubble>
);

/** A file, a video or a place: an icon, its name and a detail. */
export function TileBubble({
  icon,
  detail,
  busy,
  ...bubble
}: BubbleProps & Action & { icon: IconName; detail?: string; busy?: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { entry, mark, label } = bubble;
  const ink = mark ? 'onFill' : 'text';
  return (
    <Bubble {...bubble} style={styles.tile}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} style={styles.spinner} />
      ) : (
        <IconDisc name={icon} size={TOUCH_TARGET} />
      )}
      <Column style={styles.words}>
        <Text color={ink} numberOfLines={2}>
          {label}
        </Text>
        <Row wrap>
          <Text variant="caption" color={mark ? 'onFill' : 'muted'}>
            {detail}
          </Text>
          <Stamp entry={entry} mark={mark} />
        </Row>
      </Column>
    </Bubble>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    maxWidth: '75%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { borderColor: colors.fill, backgroundColor: colors.fill },
  tile: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  words: { flexShrink: 1 },
  stamp: { marginStart: 'auto' },
  onPhoto: {
    position: 'absolute',
    bottom: space.sm,
    end: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));
