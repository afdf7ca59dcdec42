import type { AdKind } from '@sikka/contract/adFields';
import { useShowResults } from '../../hooks/useShowResults';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { searchApi } from '../../store/api/search';

/** Has the server turn text into filters, and shows their results. */
export function useTypedSearch(kind: AdKind) {
  const { t } = useWords();
  const stack = useStack();
  const toast = useToast();
  const showResults = useShowResults();
  const [interpret, { isFetching }] = searchApi.useLazyInterpretQuery();

  const submit = (text: string) =>
    interpret({ kind, q: text })
      .unwrap()
      .then(({ sort, ignored, ...search }) => {
        // The user may have left while the reply was on its way.
        if (!stack.isFocused()) return;
        const ignoredText = ignored.join(t('search.comma')) || undefined;
        showResults(search, { sort, phrase: text.trim(), ignored: ignoredText });
      }, toast.error);

  return { submit, busy: isFetching };
}
