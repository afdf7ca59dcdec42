import type { Search } from '@sikka/contract/filters';
import {
  toggled,
  withFilters,
  type AnyFilters,
  type FilterChanges,
  type FilterName,
  type FilterValue,
  type ListFilter,
} from '@sikka/contract/searchEdits';
import { useCallback, useMemo, useState } from 'react';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMakes } from '../../../hooks/useMakes';
import { problemText } from '../../../i18n/wording';
import { readDraft } from './readDraft';

const TYPING_PAUSE_MS = 400;

export interface DraftProps {
  form: ReturnType<typeof useFilterDraft>;
}

/** One list filter's part of the form, so that a memoised section ignores the other filters. */
export interface ListFilterProps<Name extends ListFilter = ListFilter> {
  name: Name;
  selectedValues?: FilterValue[];
  /** The number of ads for each value. Undefined until the first reply. */
  counts?: Record<string, number>;
  onToggle(name: ListFilter, value: FilterValue): void;
}

/** The filters being edited. A tap settles at once; typing settles, and is checked, at a pause. */
export function useFilterDraft(initial: Search) {
  const catalogue = useMakes();
  const [{ draft, typing }, setState] = useState({ draft: initial, typing: false });
  const current = useMemo(() => readDraft(draft), [draft]);
  const settled = useDebounced(current, typing ? TYPING_PAUSE_MS : 0);

  const edit = useCallback(
    (change: (search: Search) => Search, byTyping = false) =>
      setState(state => ({ draft: change(state.draft), typing: byTyping })),
    [],
  );
  const setFilters = useCallback(
    (changes: FilterChanges) => edit(search => withFilters(search, changes)),
    [edit],
  );
  const typeFilters = useCallback(
    (changes: FilterChanges) => edit(search => withFilters(search, changes), true),
    [edit],
  );
  const toggleOption = useCallback(
    (name: ListFilter, value: FilterValue) =>
      edit(search => toggled(search, name, value, catalogue.makes)),
    [edit, catalogue.makes],
  );

  const filters: AnyFilters = current.search.filters;
  const typed: FilterChanges = draft.filters;

  return {
    kind: draft.kind,
    /** What is valid so far. */
    search: current.search,
    settledSearch: settled.search,
    filters,
    /** What the fields hold, valid or not. */
    typed,
    isValid: Object.keys(current.problems).length === 0,
    showsProblem: Object.keys(settled.problems).length > 0,
    catalogue,

    problemWith(name: FilterName) {
      const problem = settled.problems[name];
      return problem && problemText(problem);
    },
    getListProps: <Name extends ListFilter>(name: Name): ListFilterProps<Name> => ({
      name,
      selectedValues: filters[name],
      onToggle: toggleOption,
    }),

    set: setFilters,
    /** For changes that come in a stream, from a keyboard or a slider. */
    type: typeFilters,
    toggle: toggleOption,
    reset: () => edit(({ kind }) => ({ kind, filters: {} })),
  };
}
