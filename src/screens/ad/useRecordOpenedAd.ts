import { adCard, type Ad } from '@sikka/contract/ads';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useStack } from '../../navigation/routes';
import { adOpened } from '../../store/recentAds';

/** Adds an ad that a link or a push opened to Recently viewed. A pressed card is already there. */
export function useRecordOpenedAd(ad: Ad | undefined) {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const isRecorded = useAppSelector(state => state.recentAds.cards.some(({ id }) => id === ad?.id));

  useEffect(() => {
    if (ad && !isRecorded && stack.isFocused()) dispatch(adOpened(adCard.parse(ad)));
  }, [ad, isRecorded, stack, dispatch]);
}
