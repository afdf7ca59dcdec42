import { adsOf, type SpecMatch } from '@sikka/contract/catalogue';
import type { Search } from '@sikka/contract/filters';
import { withFilters } from '@sikka/contract/searchEdits';
import { generationLabel, searchSubject } from '@sikka/contract/searchWords';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Tap, Text } from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { leftToRight, useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { space, useIsNarrow } from '../../theme';

export function SpecMatchCard({
  match,
  filters,
}: {
  match: SpecMatch;
  filters: Search['filters'];
}) {
  const { t, format } = useWords();
  const stack = useStack();
  const isNarrow = useIsNarrow();
  const { id, makeName, modelName, trimNames, onSaleCount } = match;
  const search = withFilters(adsOf(match), filters);
  const title = searchSubject(search, format.language, useMakes().makes);
  const generation = leftToRight(generationLabel(match));
  const trims = trimNames.join(', ');

  return (
    <Card flush>
      <View style={isNarrow ? undefined : styles.row}>
        <Tap
          wide
          role="link"
          label={`${title} ${generation}`}
          accessibilityHint={trims}
          onPress={() =>
            stack.navigate('Model', { make: makeName, model: modelName, generationId: id })
          }
          style={[styles.link, !isNarrow && styles.grow]}
        >
          <Text variant="strong">{title}</Text>
          <Text variant="small">{generation}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {trims}
          </Text>
        </Tap>
        <Button
          small
          look={onSaleCount > 0 ? 'tinted' : 'quiet'}
          label={t('catalogue.onSaleCount', { number: format.number(onSaleCount) })}
          accessibilityHint={`${title} ${generation}`}
          onPress={() => stack.push('Results', { search })}
          style={isNarrow && styles.stackedButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.md },
  grow: { flex: 1 },
  stackedButton: { marginHorizontal: space.md, marginBottom: space.md },
  link: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
