import type { AdCard } from '@sikka/contract/ads';
import type { PriceChange } from '@sikka/contract/prices';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/format';
import { usePriceHistoryQuery } from '../../store/api/prices';
import { space } from '../../theme';
import { Column, Icon, IconDisc, ListRow, Row, RowGroup, Section, Text } from '../ui';

const COLLAPSED_ROW_COUNT = 4;

const CHANGE_ICONS = {
  listed: { name: 'tag-outline', tone: 'neutral' },
  reduced: { name: 'trending-down', tone: 'good' },
  raised: { name: 'trending-up', tone: 'warning' },
} as const;

function getChangeType({ changeAed }: PriceChange) {
  if (changeAed === null) return 'listed';
  return changeAed < 0 ? 'reduced' : 'raised';
}

function PriceChangeRow({ change }: { change: PriceChange }) {
  const { t, format } = useWords();
  const changeType = getChangeType(change);
  const amount = format.aed(Math.abs(change.changeAed ?? 0));
  return (
    <Row accessible gap="md" style={styles.row}>
      <IconDisc {...CHANGE_ICONS[changeType]} />
      <Column grow>
        <Row wrap gap="none" justify="space-between">
          <Text variant="label">{format.aed(change.priceAed)}</Text>
          <Text variant="caption" color="muted">
            {format.date(change.createdAt)}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {t(`price.${changeType}`, { amount })}
        </Text>
      </Column>
    </Row>
  );
}

/** The prices of an active ad, newest first. Renders nothing if the price never changed. */
export function PriceHistory({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  const [isExpanded, setIsExpanded] = useState(false);
  const { currentData } = usePriceHistoryQuery({ id: ad.id }, { skip: ad.status !== 'active' });
  const changes = currentData?.items ?? [];
  if (changes.length < 2) return null;

  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('price.history')}>
      <RowGroup>
        {visibleChanges.map((change, index) => (
          <PriceChangeRow key={index} change={change} />
        ))}
        {visibleChanges.length < changes.length && (
          <ListRow
            label={t('price.showEarlier')}
            trailing={<Icon name="chevron-down" color="muted" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
