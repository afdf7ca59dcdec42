import type { AdKind } from '@sikka/contract/adFields';
import { ListRow } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

export function ValuationRow({ kind }: { kind: AdKind }) {
  const { t } = useWords();
  const stack = useStack();
  return (
    <ListRow
      icon="chart-line"
      label={t('valuation.title')}
      detail={t('valuation.intro')}
      onPress={() => stack.navigate('Valuation', { kind })}
    />
  );
}
