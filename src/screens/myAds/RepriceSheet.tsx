import { FlashList } from '@shopify/flash-list';
import { myAdsEndpoints, type AdSummary } from '@sikka/contract/myAds';
import {
  applyPriceChange,
  parseChangeAmount,
  priceDirections,
  priceUnits,
  type PriceChange,
} from '@sikka/contract/priceChange';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Divider,
  ProgressBar,
  Row,
  Segmented,
  Sheet,
  Text,
  TextField,
} from '../../components/ui';
import { useBulkChange } from '../../hooks/useBulkChange';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { problemText } from '../../i18n/wording';
import { space } from '../../theme';

interface PreviewItem {
  id: string;
  title: string;
  fromAed: number;
  /** Undefined if the change gives an invalid price. */
  toAed: number | undefined;
}

function PreviewRow({ title, fromAed, toAed }: PreviewItem) {
  const { t, format } = useWords();
  return (
    <Row accessible gap="md" style={styles.row}>
      <Column grow>
        <Text variant="small" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      <Column align="flex-end">
        {toAed !== fromAed && (
          <Text variant="caption" color="muted" style={toAed !== undefined && styles.oldPrice}>
            {format.aed(fromAed)}
          </Text>
        )}
        <Text variant="label" color={toAed === undefined ? 'danger' : 'accent'}>
          {toAed === undefined ? t('reprice.outOfRange') : format.aed(toAed)}
        </Text>
      </Column>
    </Row>
  );
}

const renderPreviewRow = ({ item }: { item: PreviewItem }) => <PreviewRow {...item} />;

interface Props {
  ads: AdSummary[];
  onRepriced(): void;
  onClose(): void;
}

function RepriceForm({ ads, onRepriced }: Omit<Props, 'onClose'>) {
  const { t } = useWords();
  const { http } = useServices();
  const toast = useToast();
  const { changeAds, isRunning, progress } = useBulkChange();
  const [direction, setDirection] = useState<PriceChange['direction']>('lower');
  const [unit, setUnit] = useState<PriceChange['unit']>('aed');
  const [amountText, setAmountText] = useState('');
  const amount = parseChangeAmount(amountText, unit);

  const preview = ads.flatMap(({ id, title, priceAed }): PreviewItem[] => {
    if (priceAed === null) return [];
    const toAed = amount ? applyPriceChange(priceAed, { direction, unit, amount }) : priceAed;
    return [{ id, title, fromAed: priceAed, toAed }];
  });
  const updates = preview.flatMap(({ id, fromAed, toAed }) =>
    toAed === undefined || toAed === fromAed ? [] : { id, fromAed, toAed },
  );

  async function savePrices() {
    const changed = await changeAds(updates, prices =>
      http.call(myAdsEndpoints.reprice, { prices }),
    );
    const total = updates.length;
    toast.show(
      changed === total
        ? t('reprice.done', { total })
        : t('reprice.partlyDone', { changed, total }),
    );
    onRepriced();
  }

  const controls = (
    <Column gap="md" style={styles.controls}>
      <Row>
        <Column grow>
          <Segmented<PriceChange['direction']>
            label={t('reprice.direction')}
            options={priceDirections}
            labelOf={option => t(`reprice.directions.${option}`)}
            value={direction}
            onChange={setDirection}
          />
        </Column>
        <Column grow>
          <Segmented<PriceChange['unit']>
            label={t('reprice.unit')}
            options={priceUnits}
            labelOf={option => t(`reprice.units.${option}`)}
            value={unit}
            onChange={setUnit}
          />
        </Column>
      </Row>
      <TextField
        latin
        label={t(`reprice.amounts.${unit}`)}
        hint={unit === 'percent' ? t('reprice.rounding') : undefined}
        error={amountText && amount === undefined ? problemText('notANumber') : undefined}
        inputMode="decimal"
        value={amountText}
        onChangeText={setAmountText}
      />
    </Column>
  );

  return (
    <>
      <FlashList
        data={preview}
        keyExtractor={item => item.id}
        renderItem={renderPreviewRow}
        ListHeaderComponent={controls}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <Column gap="sm" style={styles.footer}>
        {isRunning && <ProgressBar label={t('reprice.title')} fraction={progress} />}
        <Button
          label={
            updates.length > 0 ? t('reprice.save', { count: updates.length }) : t('reprice.title')
          }
          disabled={updates.length === 0}
          busy={isRunning}
          onPress={() => savePrices().catch(toast.error)}
        />
      </Column>
    </>
  );
}

export function RepriceSheet({ onClose, ...form }: Props) {
  const { t } = useWords();
  return (
    <Sheet tall title={t('reprice.title')} onClose={onClose}>
      <RepriceForm {...form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.page },
  controls: { paddingBottom: space.md },
  row: { minHeight: 56, paddingVertical: space.xs },
  oldPrice: { textDecorationLine: 'line-through' },
  footer: { paddingHorizontal: space.page, paddingVertical: space.md },
});
