import { useEffect, useState } from 'react';
import { NameSearchField } from '../../components/catalogue/NameSearchField';
import { useDebounced } from '../../hooks/useDebounced';
import { useWords } from '../../i18n/format';

const SEARCH_DEBOUNCE_MS = 200;

/** Holds the typed text itself, so that a keystroke does not re-render the list. */
export function AdSearchField({ onSearch }: { onSearch(query: string): void }) {
  const { t } = useWords();
  const [text, setText] = useState('');
  const query = useDebounced(text.trim(), text ? SEARCH_DEBOUNCE_MS : 0);
  useEffect(() => onSearch(query), [onSearch, query]);
  return <NameSearchField label={t('myAds.search')} text={text} onChange={setText} />;
}
