import type { ErrorBody } from '@sikka/contract/endpoint';
import { latestModelYear } from '@sikka/contract/limits';
import { HOUR, MINUTE, SECOND } from '@sikka/contract/time';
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

/** "Try again in 20 minutes." */
function formatRetryDelay(delayMs: number) {
  const minutes = Math.max(1, Math.ceil(delayMs / MINUTE));
  return minutes < 60
    ? i18n.t('common.retryInMinutes', { count: minutes })
    : i18n.t('common.retryInHours', { count: Math.ceil(delayMs / HOUR) });
}

/** Words whatever a request rejected with. */
export function errorText(error: unknown) {
  const { code = '', retryAfterSeconds } = (error ?? {}) as Partial<ErrorBody>;
  const text =
    wordingOf('errors', code) ?? wordingOf('problems', code) ?? i18n.t('common.errors.serverError');
  return retryAfterSeconds ? `${text} ${formatRetryDelay(retryAfterSeconds * SECOND)}` : text;
}

/** Says why an ad has no phone number or whole VIN, and until when. */
export const formatContactLimit = (endsAt: string) =>
  `${i18n.t('common.errors.tooManyContacts')} ${formatRetryDelay(Date.parse(endsAt) - Date.now())}`;

export const problemText = (code: string) =>
  (wordingOf('problems', code) ?? i18n.t('common.problems.other')).replace(
    '{{latestYear}}',
    String(latestModelYear()),
  );
