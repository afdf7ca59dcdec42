import type { Review } from '@sikka/contract/reviews';
import { useConfirm, type MenuItem } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { sellersApi } from '../../store/api/sellers';

/** What an author can do with their own review. */
export function useAuthorMenu({ id, sellerId }: Review): MenuItem[] {
  const { t } = useWords();
  const stack = useStack();
  const toast = useToast();
  const confirm = useConfirm();
  const [removeReview] = sellersApi.useRemoveReviewMutation();

  async function remove() {
    const title = t('seller.deleteTitle');
    if (!(await confirm({ title, action: t('common.delete'), destructive: true }))) return;
    await removeReview({ id }).unwrap();
    toast.show(t('seller.deleted'));
  }

  return [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => stack.navigate('WriteReview', { id: sellerId }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      destructive: true,
      onPress: () => remove().catch(toast.error),
    },
  ];
}
