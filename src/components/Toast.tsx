import { SECOND } from '@sikka/contract/time';
import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDevice } from '../hooks/useServices';
import { toastEnded } from '../store/toast';
import { radius, space, themedStyles } from '../theme';
import { Text, useEntrance } from './ui';

const READING_TIME = 4 * SECOND;
/** Clears the bottom bar, a screen's footer and the message field. */
const BOTTOM_OFFSET = 88;

function Bubble({ text }: { text: string }) {
  const dispatch = useAppDispatch();
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(toastEnded()), READING_TIME);
    return () => clearTimeout(timer);
  }, [dispatch]);

  return (
    <Animated.View style={[useStyles().bubble, { marginBottom }, useEntrance(space.lg)]}>
      <Text variant="label" color="page" align="center">
        {text}
      </Text>
    </Animated.View>
  );
}

/** Near the bottom, clear of titles, and above the keyboard while that is open. */
export function Toast() {
  const { text, count } = useAppSelector(state => state.toast);
  const { KeyboardFrame } = useDevice();
  const styles = useStyles();
  return (
    <View style={styles.layer}>
      <KeyboardFrame>
        <View role="status" style={styles.status}>
          {!!text && <Bubble key={count} text={text} />}
        </View>
      </KeyboardFrame>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  status: {
    position: 'absolute',
    bottom: 0,
    start: space.page,
    end: space.page,
    alignItems: 'center',
  },
  bubble: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
}));
