import { useCallback } from 'react';
import { useStack } from '../navigation/routes';

/** Goes back, or to Home from a screen that has nothing behind it. */
export function useGoBack() {
  const stack = useStack();
  return useCallback(() => (stack.canGoBack() ? stack.goBack() : stack.replace('Tabs')), [stack]);
}
