import { patternsOf } from '@sikka/contract/plates';
import { useWords } from '../../i18n/format';
import { Badge } from '../ui';

/** What makes a plate's number special. "All the same" says more than the patterns it implies. */
export function PatternTags({ number }: { number: string | null }) {
  const { format } = useWords();
  const patterns = patternsOf(number ?? '');
  const telling = patterns.includes('allSame') ? (['allSame'] as const) : patterns;
  return telling.map(pattern => (
    <Badge key={pattern} label={format.label('platePattern', pattern)} />
  ));
}
