import type { Search } from '@sikka/contract/filters';
import { hasFilters } from '@sikka/contract/searchEdits';
import type { PropsWithChildren } from 'react';
import { useStartSelling } from '../../hooks/useStartSelling';
import { useWords } from '../../i18n/format';
import { EmptyState } from '../ui';

interface Props {
  search: Search;
  onClear(): void;
}

/** A search that found nothing. With no filter to blame, nothing is on sale yet. */
export function NoMatches({ search, onClear, children }: PropsWithChildren<Props>) {
  const { t } = useWords();
  const { kind } = search;
  const startSelling = useStartSelling(kind);
  const state = hasFilters(search)
    ? {
        title: t(`search.noMatch.${kind}`),
        text: t('search.noMatchIntro'),
        action: { label: t('search.clearFilters'), onPress: onClear },
      }
    : {
        title: t(`search.noneYet.${kind}`),
        text: t('search.noneYetIntro'),
        action: { label: t('search.postFirst'), onPress: startSelling },
      };
  return (
    <EmptyState icon={kind === 'car' ? 'car-search-outline' : 'card-search-outline'} {...state}>
      {children}
    </EmptyState>
  );
}
