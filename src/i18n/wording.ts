import { latestModelYear } from '@sikka/contract/limits';
import { currentLanguage, i18n } from '.';
import * as areas from './strings';

type Table = 'errors' | 'problems';

/** Each area words its own codes, under `errors` for a request and `problems` for a field. */
const wordingOf = (table: Table, code: string) =>
  Object.values(areas)
    .map(
      area => (area[currentLanguage()] as { [T in Table]?: Record<string, string> })[table]?.[code],
    )
    .find(Boolean);

/** Words whatever a request rejected with. */
export function errorText(error: unknown) {
  const code = (error as { code?: string } | undefined)?.code ?? '';
  return (
    wordingOf('errors', code) ?? wordingOf('problems', code) ?? i18n.t('common.errors.serverError')
  );
}

export const problemText = (code: string) =>
  (wordingOf('problems', code) ?? i18n.t('common.problems.other')).replace(
    '{{latestYear}}',
    String(latestModelYear()),
  );
