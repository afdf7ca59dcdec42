import type { Make } from '@sikka/contract/catalogue';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { Tap, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { radius, space, themedStyles, useIsNarrow } from '../../theme';
import { Monogram } from './Monogram';

interface Props {
  makes: Make[];
  onSelect(makeName: string): void;
}

const MakeTile = memo(({ make, onSelect }: Pick<Props, 'onSelect'> & { make: Make }) => {
  const { t, format } = useWords();
  const styles = useStyles();
  const modelCountText = t('catalogue.models', { count: make.models.length });
  return (
    <Tap
      label={format.name(make)}
      accessibilityHint={modelCountText}
      onPress={() => onSelect(make.name)}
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
});

export const MakeGrid = memo(({ makes, onSelect }: Props) => {
  const columnCount = useIsNarrow() ? 2 : 3;
  return (
    <FlatList
      // FlatList throws if `numColumns` changes while it is mounted.
      key={columnCount}
      data={makes}
      numColumns={columnCount}
      keyExtractor={make => make.name}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columnCount}%` }}>
          <MakeTile make={item} onSelect={onSelect} />
        </View>
      )}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().grid}
    />
  );
});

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
