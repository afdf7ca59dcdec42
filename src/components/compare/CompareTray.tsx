import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { COMPARE_LIMIT, type CompareList } from '../../store/compare';
import { Button, Column, Footer, IconButton, Row, Text } from '../ui';
import { useCompare, useCompareCount } from './useCompare';

/** A screen's footer while anything is ticked. */
export function CompareTray({ list = 'ads' }: { list?: CompareList }) {
  const { t } = useWords();
  const stack = useStack();
  const { clear } = useCompare();
  const held = useCompareCount(list);
  if (held === 0) return null;
  return (
    <Footer>
      <Row gap="md">
        <IconButton icon="close" label={t('compare.clear')} onPress={() => clear(list)} />
        <Column grow>
          <Text variant="label" aria-live="polite">
            {t('compare.selected', { held, limit: COMPARE_LIMIT })}
          </Text>
        </Column>
        <Button
          small
          label={t('compare.tick')}
          onPress={() => stack.navigate(list === 'ads' ? 'Compare' : 'CompareModels')}
        />
      </Row>
    </Footer>
  );
}
