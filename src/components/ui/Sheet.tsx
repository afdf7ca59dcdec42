import type { PropsWithChildren } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n/format';
import { radius, space, themedStyles } from '../../theme';
import { IconButton } from './Button';
import { Row } from './layout';
import { useEntrance } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  onClose(): void;
  /** Full height, for content that scrolls and pads itself. */
  tall?: boolean;
}>;

function Panel({ title, onClose, tall, children }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { opacity, transform } = useEntrance(48);

  return (
    <Animated.View style={[styles.scrim, { opacity, paddingTop: top + space.xxl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[styles.panel, tall && styles.tall, { transform, paddingBottom: bottom }]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Animated.View>
  );
}

/** A bottom sheet, open while it is mounted. Keep a text field's state in a component inside it. */
export const Sheet = (props: Props) => (
  <Overlay label={props.title} onClose={props.onClose}>
    <Panel {...props} />
  </Overlay>
);

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flex: 1 },
  header: { paddingHorizontal: space.page, paddingTop: space.lg, paddingBottom: space.sm },
  body: { gap: space.lg, padding: space.page, paddingTop: space.xs },
}));
