import type { Search } from '@sikka/contract/filters';
import type { ListFilter } from '@sikka/contract/searchEdits';
import { useCounts } from './useCounts';
import { useFilterDraft, type ListFilterProps } from './useFilterDraft';

export interface FormProps {
  form: ReturnType<typeof useFilterForm>;
}

/** The filters being edited, with the number of ads for each option. */
export function useFilterForm(initial: Search) {
  const draft = useFilterDraft(initial);
  const counts = useCounts(draft.settledSearch, draft.catalogue.makes);
  return {
    ...draft,
    counts,
    getListProps: <Name extends ListFilter>(name: Name): ListFilterProps<Name> => ({
      ...draft.getListProps(name),
      counts: counts.options[name],
    }),
  };
}
