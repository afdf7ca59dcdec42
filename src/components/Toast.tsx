import { SECOND } from '@sikka/contract/time';
import { useEffect } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { toastEnded } from '../store/toast';
import { radius, space, themedStyles } from '../theme';
import { Text, useEntrance } from './ui';

const READING_TIME = 4 * SECOND;

function Bubble({ text }: { text: string }) {
  const dispatch = useAppDispatch();
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(toastEnded()), READING_TIME);
    return () => clearTimeout(timer);
  }, [dispatch]);

  return (
    <Animated.View style={[useStyles().bubble, useEntrance(-space.lg)]}>
      <Text variant="label" color="page" align="center">
        {text}
      </Text>
    </Animated.View>
  );
}

/** At the top, where neither the keyboard nor a screen's main button can be. */
export function Toast() {
  const { text, count } = useAppSelector(state => state.toast);
  const top = useSafeAreaInsets().top + space.md;
  return (
    <View role="status" style={[useStyles().layer, { top }]}>
      {!!text && <Bubble key={count} text={text} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  layer: {
    position: 'absolute',
    start: space.page,
    end: space.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
}));
