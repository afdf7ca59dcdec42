import { useMemo } from 'react';
import { errorText } from '../i18n/wording';
import { toasted } from '../store/toast';
import { useAppDispatch } from './store';

export function useToast() {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const show = (text: string) => {
      dispatch(toasted(text));
    };
    return { show, error: (error: unknown) => show(errorText(error)) };
  }, [dispatch]);
}
