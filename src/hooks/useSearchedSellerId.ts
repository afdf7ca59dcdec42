import { useRoute } from '@react-navigation/native';
import type { Routes } from '../navigation/routes';

/** The seller to whose ads the Search screen is limited. Undefined on any other screen. */
export function useSearchedSellerId() {
  const { name, params } = useRoute();
  return name === 'Search' ? (params as Routes['Search'] | undefined)?.sellerId : undefined;
}
