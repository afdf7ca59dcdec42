import type { AdCard } from '@sikka/contract/ads';
import { maySee } from '@sikka/contract/adStatus';
import { useCompare, useCompareCount, useIsCompared } from '../../components/compare/useCompare';
import { IconButton, MenuButton } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { COMPARE_LIMIT } from '../../store/compare';

/** Adds the ad to the comparison. Once it is there, the button leads on to it or takes the ad out. */
export function CompareButton({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  const stack = useStack();
  const toast = useToast();
  const { add, remove } = useCompare();
  const held = useCompareCount('ads');

  if (useIsCompared(ad)) {
    return (
      <MenuButton
        look="filled"
        icon="compare-horizontal"
        count={held}
        label={t('compare.inCompare')}
        title={t('compare.selected', { held, limit: COMPARE_LIMIT })}
        items={[
          {
            icon: 'compare-horizontal',
            label: t('compare.open'),
            onPress: () => stack.navigate('Compare', undefined, { pop: true }),
          },
          { icon: 'close', label: t('compare.takeOut'), onPress: () => remove(ad) },
        ]}
      />
    );
  }

  async function addAd() {
    if (await add(ad)) toast.show(t('compare.added'));
  }
  return (
    maySee(ad) && (
      <IconButton
        look="tinted"
        icon="compare-horizontal"
        label={t('compare.add')}
        onPress={addAd}
      />
    )
  );
}
