import { useAppSelector, useAppStore } from '../../hooks/store';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import {
  addedToCompare,
  COMPARE_LIMIT,
  compareCleared,
  isAd,
  listFor,
  removedFromCompare,
  type Comparable,
  type CompareList,
} from '../../store/compare';
import type { State } from '../../store/store';
import { useConfirm } from '../ui';

const holds = ({ compare }: State, item: Comparable) =>
  compare[listFor(item)].some(({ id }) => id === item.id);

export const useIsCompared = (item: Comparable) => useAppSelector(state => holds(state, item));

export const useCompareCount = (list: CompareList) =>
  useAppSelector(state => state.compare[list].length);

/** The ways to change a comparison. It reads the store only on a press, so a tick redraws no other card. */
export function useCompare() {
  const { t } = useWords();
  const store = useAppStore();
  const device = useDevice();
  const toast = useToast();
  const confirm = useConfirm();

  /** Gives whether the item is in its list afterwards. */
  async function add(item: Comparable) {
    if (isAd(item) && store.getState().compare.ads.some(ad => ad.kind !== item.kind)) {
      const question = {
        title: t('compare.restartTitle'),
        text: t(`compare.restartIntro.${item.kind}`),
        action: t('compare.restart'),
      };
      if (!(await confirm(question))) return false;
    }
    store.dispatch(addedToCompare(item));
    const added = holds(store.getState(), item);
    device.haptic(added ? 'select' : 'warning');
    if (!added) toast.show(t('compare.full', { limit: COMPARE_LIMIT }));
    return added;
  }

  function remove({ id }: { id: string }) {
    device.haptic('select');
    store.dispatch(removedFromCompare(id));
  }

  async function clear(list: CompareList) {
    const question = {
      title: t('compare.clearTitle'),
      action: t('common.clear'),
      destructive: true,
    };
    if (await confirm(question)) store.dispatch(compareCleared(list));
  }

  return { add, remove, clear };
}
