import { search, type Search } from '@sikka/contract/filters';
import { withFilters } from '@sikka/contract/searchEdits';
import { useEffect, useMemo } from 'react';
import { useToast } from '../../hooks/useToast';
import { i18n } from '../../i18n';

const ALL_CARS: Search = { kind: 'car', filters: {} };

/** The search that this screen was opened with. A link can bring anything, or nothing. */
export function useRouteSearch({ params }: { params?: { search?: unknown } }) {
  const toast = useToast();
  const given = params?.search;
  const read = useMemo(() => {
    const { data } = search.default(ALL_CARS).safeParse(given);
    return data && withFilters(data);
  }, [given]);

  useEffect(() => {
    if (!read) toast.show(i18n.t('search.badLink'));
  }, [read, toast]);

  return read ?? ALL_CARS;
}
