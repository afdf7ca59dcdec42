import { Linking, Platform } from 'react-native';
import { appVersionApi } from '../store/api/appVersion';
import { useToast } from './useToast';

/** Returns a function that opens Sikka's page in the app store, once the server has named one. */
export function useOpenStorePage() {
  const toast = useToast();
  const { data } = appVersionApi.useAppVersionQuery();
  const url = Platform.OS === 'ios' ? data?.appStoreUrl : data?.playStoreUrl;
  return url ? () => Linking.openURL(url).catch(toast.error) : undefined;
}
