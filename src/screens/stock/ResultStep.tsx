import type { ImportResult, PreviewRow } from '@sikka/contract/stock';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Footer,
  Header,
  IconDisc,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { isInvalidRow } from '../../services/stockImport';
import { space } from '../../theme';
import { RowList } from './RowList';
import type { PreviewedSheet } from './useSheetPreview';

/** The rows that the preview skipped, and those that the server then rejected. */
function listSkippedRows(rows: PreviewRow[], results: ImportResult[]) {
  const resultsByLine = new Map(results.map(result => [result.line, result]));
  return rows.flatMap((row): PreviewRow[] => {
    const result = resultsByLine.get(row.line);
    if (result?.outcome !== 'failed') return isInvalidRow(row) ? [row] : [];
    const { line, title, cells } = row;
    const errors = [result.error];
    return [
      { line, title, cells, action: 'skip', errors, warnings: [], changes: [], vinFields: [] },
    ];
  });
}

function CountCard({ label, count }: { label: string; count: number }) {
  const { format } = useWords();
  return (
    <Card flush grow accessible aria-label={`${label}: ${count}`} role="group" style={styles.count}>
      <Text variant="display" align="center">
        {format.number(count)}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function ResultStep({ sheet, results }: { sheet: PreviewedSheet; results: ImportResult[] }) {
  const { t, format } = useWords();
  const stack = useStack();
  const draftIds = results.flatMap(result => (result.outcome === 'created' ? result.adId : []));
  const countResults = (outcome: ImportResult['outcome']) =>
    results.filter(result => result.outcome === outcome).length;
  const [soldCount, confirmedCount] = [countResults('sold'), countResults('confirmed')];
  const skippedRows = listSkippedRows(sheet.preview.rows, results);
  const [firstDraftId] = draftIds;
  const openMyAds = () => stack.popTo('MyAds', { status: firstDraftId ? 'draft' : 'active' });

  const summary = (
    <Column gap="lg">
      <Column gap="sm" align="center" style={styles.outcome}>
        <IconDisc name="check" tone="good" size={72} />
        <Text variant="heading" role="heading" align="center">
          {t('stock.result.title')}
        </Text>
      </Column>
      <Row align="stretch">
        <CountCard label={t('stock.result.created')} count={draftIds.length} />
        <CountCard label={t('stock.result.updated')} count={countResults('updated')} />
        {soldCount > 0 && <CountCard label={t('stock.result.sold')} count={soldCount} />}
        <CountCard label={t('stock.result.skipped')} count={skippedRows.length} />
      </Row>
      {confirmedCount > 0 && (
        <Text variant="small" color="muted" align="center">
          {t('stock.result.confirmed', { total: format.number(confirmedCount) })}
        </Text>
      )}
      {skippedRows.length > 0 && (
        <Text variant="small" color="muted">
          {t('stock.result.skippedHelp')}
        </Text>
      )}
    </Column>
  );

  const footer = (
    <Footer>
      {!!firstDraftId && (
        <Button
          icon="camera-plus-outline"
          label={t('stock.queue.start')}
          onPress={() => stack.replace('StockPhotos')}
        />
      )}
      <Button
        look={firstDraftId ? 'quiet' : 'filled'}
        label={t('common.done')}
        onPress={openMyAds}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('stock.title')} subtitle={sheet.file.name} />} footer={footer}>
      <RowList rows={skippedRows} header={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: space.lg },
  count: { paddingHorizontal: space.xs, paddingVertical: space.md },
});
