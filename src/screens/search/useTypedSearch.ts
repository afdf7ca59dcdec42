import type { AdKind } from '@sikka/contract/adFields';
import { useShowResults } from '../../hooks/useShowResults';
import { useToast } from '../../hooks/useToast';
import { useStack } from '../../navigation/routes';
import { searchApi } from '../../store/api/search';

/** Has the server turn text into filters, and shows their results. */
export function useTypedSearch(kind: AdKind) {
  const stack = useStack();
  const toast = useToast();
  const showResults = useShowResults();
  const [interpret, { isFetching }] = searchApi.useLazyInterpretQuery();

  const submit = (text: string) =>
    interpret({ kind, q: text })
      .unwrap()
      // The user may have left while the reply was on its way.
      .then(search => stack.isFocused() && showResults(search), toast.error);

  return { submit, busy: isFetching };
}
