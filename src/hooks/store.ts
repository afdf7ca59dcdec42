import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectUser } from '../store/account';
import { selectOnline } from '../store/online';
import type { State, Store } from '../store/store';

export const useAppStore = useStore.withTypes<Store>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<State>();

/** The signed-in user, or null for a guest. */
export const useUser = () => useAppSelector(selectUser);

export const useIsMine = (userId: string) =>
  useAppSelector(state => selectUser(state)?.id === userId);

export const useOnline = () => useAppSelector(selectOnline);
