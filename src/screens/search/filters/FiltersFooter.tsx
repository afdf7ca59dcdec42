import { StyleSheet } from 'react-native';
import { SaveAlertButton } from '../../../components/saved/SaveAlertButton';
import { Button, Column, Footer, Row, Text } from '../../../components/ui';
import { useShowResults } from '../../../hooks/useShowResults';
import { useWords } from '../../../i18n/format';
import { space, useIsNarrow } from '../../../theme';
import type { FormProps } from './useFilterForm';

const ROOM_FOR_TWO_LABELS = 375;

export function FiltersFooter({ form }: FormProps) {
  const { t, format } = useWords();
  const isNarrow = useIsNarrow(ROOM_FOR_TWO_LABELS);
  const showResults = useShowResults();
  const { search, showsProblem, counts } = form;
  const total =
    counts.total !== undefined && !showsProblem ? ` (${format.number(counts.total)})` : '';

  return (
    <Footer>
      {showsProblem && (
        <Text variant="caption" color="danger" align="center">
          {t('search.fixMarked')}
        </Text>
      )}
      {counts.failed && (
        <Row justify="space-between">
          <Text variant="small" color="muted">
            {t('search.noCounts')}
          </Text>
          <Button small look="plain" label={t('common.retry')} onPress={counts.retry} />
        </Row>
      )}
      <Row>
        <SaveAlertButton search={search} worded={!isNarrow} disabled={!form.isValid} />
        <Column grow>
          <Button
            label={t('search.showResults') + total}
            disabled={showsProblem}
            style={styles.show}
            // Half-typed text is not yet marked, and settling it shows what is wrong.
            onPress={() => (form.isValid ? showResults(search) : form.set({}))}
          />
        </Column>
      </Row>
    </Footer>
  );
}

// Leaves room for a count of six digits.
const styles = StyleSheet.create({ show: { paddingHorizontal: space.xs } });
