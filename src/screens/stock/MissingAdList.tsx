import { FlashList } from '@shopify/flash-list';
import type { MissingAd } from '@sikka/contract/stock';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Segmented, Text } from '../../components/ui';
import { dotted, leftToRight, useWords } from '../../i18n/format';
import { space } from '../../theme';
import type { ImportSelection } from './useImportSelection';

const ACTIONS = ['keep', 'pause', 'sold'] as const;

const Separator = () => <View style={styles.separator} />;

interface Props {
  ads: MissingAd[];
  selection: ImportSelection;
}

/** Sets one action for all of `ads`. No option is selected while theirs differ. */
function ActionPicker({ label, ads, selection }: Props & { label: string }) {
  const { t } = useWords();
  const adIds = ads.map(ad => ad.id);
  const sharedAction = ACTIONS.find(action =>
    adIds.every(adId => (selection.missingAdActions[adId] ?? 'keep') === action),
  );
  return (
    <Segmented
      label={label}
      options={ACTIONS}
      labelOf={action => t(`stock.missing.${action}`)}
      value={sharedAction}
      onChange={action =>
        selection.setMissingAdAction(adIds, action === 'keep' ? undefined : action)
      }
    />
  );
}

function MissingAdCard({ ad, selection }: { ad: MissingAd; selection: ImportSelection }) {
  const { format } = useWords();
  const title = ad.title[format.language];
  return (
    <Card gap="sm">
      <Column>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {dotted(format.aed(ad.priceAed), leftToRight(ad.stockNumber ?? ad.vin ?? ''))}
        </Text>
      </Column>
      <ActionPicker label={title} ads={[ad]} selection={selection} />
    </Card>
  );
}

/** The trader's live cars that the sheet lacks. Each is kept unless they choose otherwise. */
export function MissingAdList({ ads, selection }: Props) {
  const { t } = useWords();
  const header = (
    <Column gap="sm">
      <Text variant="small" color="muted">
        {t('stock.missing.help')}
      </Text>
      {ads.length > 1 && (
        <Card gap="sm">
          <Text variant="strong">{t('stock.missing.all')}</Text>
          <ActionPicker label={t('stock.missing.all')} ads={ads} selection={selection} />
        </Card>
      )}
    </Column>
  );

  return (
    <FlashList
      data={ads}
      extraData={selection}
      keyExtractor={ad => ad.id}
      renderItem={({ item }) => <MissingAdCard ad={item} selection={selection} />}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page, paddingBottom: space.xl },
  header: { paddingBottom: space.lg },
  separator: { height: space.sm },
});
