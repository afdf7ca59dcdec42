import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWithAccount } from '../../hooks/useWithAccount';
import { setMark } from '../../store/markActions';
import type { Mark } from '../../store/marks';

/** One heart or follow. It selects a single boolean, so a tap redraws no other card. */
export function useMark(list: Mark['list'], id: string) {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const toast = useToast();
  const withAccount = useWithAccount();
  const isOn = useAppSelector(state => state.wantedMarks[id] ?? state.marks[list].includes(id));

  const set = (on: boolean) =>
    withAccount(() => {
      device.haptic('select');
      dispatch(setMark({ list, id, on })).catch(toast.error);
    });

  return [isOn, set] as const;
}
