import { useNavigation } from '@react-navigation/native';
import { selectUser } from '../store/account';
import { useAppStore } from './store';

/** Runs an action that needs an account. A guest signs in first, and the action then completes. */
export function useWithAccount() {
  const navigation = useNavigation();
  const store = useAppStore();
  const isSignedIn = () => selectUser(store.getState()) !== null;

  return (action: () => unknown) => {
    if (isSignedIn()) {
      action();
      return;
    }
    const stopWaiting = navigation.addListener('focus', () => {
      stopWaiting();
      if (isSignedIn()) action();
    });
    navigation.navigate('SignIn');
  };
}
