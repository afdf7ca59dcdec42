import { useAppDispatch, useUser } from '../hooks/store';
import { useToast } from '../hooks/useToast';
import { updateProfile } from '../store/accountActions';
import { ShowPhoneToggle } from './ShowPhoneToggle';

/** Sets the account's default for showing its phone number on new ads. */
export function DefaultPhoneToggle({ label }: { label: string }) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const user = useUser();
  const saveDefault = (showPhoneByDefault: boolean) =>
    dispatch(updateProfile({ showPhoneByDefault })).catch(toast.error);
  return <ShowPhoneToggle label={label} on={!!user?.showPhoneByDefault} onChange={saveDefault} />;
}
