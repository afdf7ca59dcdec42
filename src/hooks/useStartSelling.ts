import type { AdKind } from '@sikka/contract/adFields';
import { useStack } from '../navigation/routes';
import { useWithAccount } from './useWithAccount';

export function useStartSelling(kind: AdKind) {
  const stack = useStack();
  const withAccount = useWithAccount();
  return () => withAccount(() => stack.navigate(kind === 'car' ? 'SellCar' : 'SellPlate'));
}
