import { adsOf, type Generation } from '@sikka/contract/catalogue';
import { ListRow } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { useOnSaleQuery } from '../../store/api/catalogue';

/** How many of a generation's cars are on sale, and for how much. It leads to them even uncounted. */
export function OnSaleRow({ generation }: { generation: Generation }) {
  const { t, format } = useWords();
  const stack = useStack();
  const onSale = useOnSaleQuery({ id: generation.id }).currentData;

  function wording() {
    if (!onSale) return { label: t('catalogue.generationAds'), detail: ' ' };
    const { count, fromAed, toAed } = onSale;
    if (count === 0) return { label: t('catalogue.noneOnSale'), detail: t('catalogue.alertHint') };
    const detail = [...new Set([fromAed, toAed])].map(format.aed).join(' – ');
    return { label: t('catalogue.onSale', { count }), detail };
  }

  return (
    <ListRow
      icon="tag-outline"
      {...wording()}
      onPress={() => stack.push('Results', { search: adsOf(generation) })}
    />
  );
}
