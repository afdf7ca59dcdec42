import type { Search } from '@sikka/contract/filters';
import { formatNumber } from '@sikka/contract/format';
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
import { useCounts } from './useCounts';

const TYPING_PAUSE_MS = 400;

export interface FormProps {
  form: ReturnType<typeof useFilterForm>;
}

/** The filters being edited. A tap is counted at once; typing is counted and checked at a pause. */
export function useFilterForm(initial: Search) {
  const catalogue = useMakes();
  const [{ draft, typing }, setState] = useState({ draft: initial, typing: false });
  const current = useMemo(() => readDraft(draft), [draft]);
  const settled = useDebounced(current, typing ? TYPING_PAUSE_MS : 0);
  const counts = useCounts(settled.search, catalogue.makes);

  const edit = useCallback(
    (change: (search: Search) => Search, byTyping = false) =>
      setState(state => ({ draft: change(state.draft), typing: byTyping })),
    [],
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
    filters,
    /** What the fields hold, valid or not. */
    typed,
    isValid: Object.keys(current.problems).length === 0,
    showsProblem: Object.keys(settled.problems).length > 0,
    catalogue,
    counts,

    problemWith(name: FilterName) {
      const problem = settled.problems[name];
      return problem && problemText(problem);
    },
    /** How many ads a value would show, once that is known. */
    countText(name: ListFilter, value: FilterValue) {
      const options = counts.options[name];
      return options && formatNumber(options[value] ?? 0);
    },

    set: (changes: FilterChanges) => edit(search => withFilters(search, changes)),
    /** For changes that come in a stream, from a keyboard or a slider. */
    type: (changes: FilterChanges) => edit(search => withFilters(search, changes), true),
    toggle: toggleOption,
    reset: () => edit(({ kind }) => ({ kind, filters: {} })),
  };
}
