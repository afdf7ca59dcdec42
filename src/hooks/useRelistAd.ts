import { useStack } from '../navigation/routes';
import { salesApi } from '../store/api/sales';
import { useToast } from './useToast';

/** Copies a sold ad to a draft and opens that, or opens the copy that is already published. */
export function useRelistAd(soldAdId: string) {
  const stack = useStack();
  const toast = useToast();
  const [requestCopy, { isLoading }] = salesApi.useRelistAdMutation();

  async function openCopy() {
    const { id, kind, status } = await requestCopy({ id: soldAdId }).unwrap();
    if (status === 'draft') stack.navigate(kind === 'car' ? 'SellCar' : 'SellPlate', { id });
    else stack.push('Ad', { id });
  }

  return { relistAd: () => openCopy().catch(toast.error), isRelisting: isLoading };
}
