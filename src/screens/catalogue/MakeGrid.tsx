import { FlashList } from '@shopify/flash-list';
import type { Make } from '@sikka/contract/catalogue';
import { memo } from 'react';
import { View } from 'react-native';
import { Row, Tap, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { radius, space, themedStyles } from '../../theme';
import { Monogram } from './Monogram';

const PER_LINE = 3;

function MakeTile({ make }: { make: Make }) {
  const { t, format } = useWords();
  const stack = useStack();
  const styles = useStyles();
  const modelCountText = t('catalogue.models', { count: make.models.length });
  return (
    <Tap
      label={format.name(make)}
      accessibilityHint={modelCountText}
      onPress={() => stack.navigate('Make', { make: make.name })}
      style={styles.tile}
    >
      <Monogram name={make.name} />
      <Text variant="label" align="center" numberOfLines={2} style={styles.name}>
        {format.name(make)}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {modelCountText}
      </Text>
    </Tap>
  );
}

// Whole lines rather than the list's own columns, which a browser does not mirror.
const linesOf = (makes: Make[]) =>
  makes.flatMap((_, at) => (at % PER_LINE === 0 ? [makes.slice(at, at + PER_LINE)] : []));

const renderLine = ({ item }: { item: Make[] }) => (
  <Row gap="none" align="stretch">
    {item.map((make, place) => (
      <View key={place} style={{ width: `${100 / PER_LINE}%` }}>
        <MakeTile make={make} />
      </View>
    ))}
  </Row>
);

export const MakeGrid = memo(({ makes }: { makes: Make[] }) => (
  <FlashList
    data={linesOf(makes)}
    renderItem={renderLine}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={{ disabled: true }}
    contentContainerStyle={useStyles().grid}
  />
));

const useStyles = themedStyles(colors => ({
  grid: { paddingHorizontal: space.page - space.xs, paddingBottom: space.lg },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    margin: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  name: { marginTop: 6 },
}));
