import type { AdCard } from '@sikka/contract/ads';
import { useStack } from '../navigation/routes';
import { adOpened } from '../store/recentAds';
import { useAppDispatch } from './store';

export function useOpenAd() {
  const stack = useStack();
  const dispatch = useAppDispatch();
  return (card: AdCard) => {
    dispatch(adOpened(card));
    stack.push('Ad', { id: card.id });
  };
}
