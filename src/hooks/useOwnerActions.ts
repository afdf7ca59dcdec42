import type { AdCard } from '@sikka/contract/ads';
import { allows, type AdStatus } from '@sikka/contract/adStatus';
import { useConfirm, type MenuItem } from '../components/ui';
import { useWords } from '../i18n/format';
import { useStack, type Routes } from '../navigation/routes';
import { adsApi } from '../store/api/ads';
import { useRelistAd } from './useRelistAd';
import { useToast } from './useToast';

// Publishing is left to the sell flow, which can show what a draft still lacks.
const stateChanges = [
  { action: 'resume', icon: 'play' },
  { action: 'pause', icon: 'pause' },
  { action: 'sold', icon: 'check-decagram-outline' },
] as const;

export const getStatusChanges = (status: AdStatus) =>
  stateChanges.filter(({ action }) => allows(status, action));

interface Callbacks {
  onDeleted?(): void;
  /** Opens the sheet that asks for the buyer and price. */
  onMarkSold?(): void;
}

/** What a seller can do with their own ad in its present state. */
export function useOwnerActions(
  { id, kind, status }: AdCard,
  { onDeleted, onMarkSold }: Callbacks = {},
) {
  const { t } = useWords();
  const stack = useStack();
  const toast = useToast();
  const confirm = useConfirm();
  const [actOnAd] = adsApi.useActOnAdMutation();
  const [removeAd] = adsApi.useRemoveAdMutation();
  const { relistAd } = useRelistAd(id);

  async function change(action: (typeof stateChanges)[number]['action']) {
    if (action === 'sold') return onMarkSold?.();
    await actOnAd({ id, action }).unwrap();
    toast.show(t(`ad.actionDone.${action}`));
  }

  async function remove() {
    const question = {
      title: t('ad.deleteTitle'),
      text: t('ad.deleteIntro'),
      action: t('common.delete'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await removeAd({ id }).unwrap();
    toast.show(t('ad.deleted'));
    onDeleted?.();
  }

  /** Returns to the ad's editor if it is open, because closing a second one would drop its changes. */
  function edit() {
    const editorName = kind === 'car' ? 'SellCar' : 'SellPlate';
    const { routes, index } = stack.getState();
    const editorIndex = routes.findIndex(
      ({ name, params }) => name === editorName && (params as Routes['SellCar'])?.id === id,
    );
    if (editorIndex < 0) stack.navigate(editorName, { id });
    else if (editorIndex < index) stack.pop(index - editorIndex);
  }

  const soldAdItems: MenuItem[] = [
    { icon: 'handshake-outline', label: t('sale.details'), onPress: () => onMarkSold?.() },
    { icon: 'content-copy', label: t('sale.relist'), onPress: relistAd },
  ];

  const menu: MenuItem[] = [
    { icon: 'pencil-outline', label: t('common.edit'), onPress: edit },
    ...getStatusChanges(status).map(({ action, icon }) => ({
      icon,
      label: t(`ad.actions.${action}`),
      onPress: () => change(action).catch(toast.error),
    })),
    ...(status === 'sold' ? soldAdItems : []),
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      destructive: true,
      onPress: () => remove().catch(toast.error),
    },
  ];

  return { edit, menu };
}
