import type { AdKind } from '@sikka/contract/adFields';
import { formatNumber } from '@sikka/contract/format';
import { i18n } from '../../i18n';

/** "1,214 cars". */
export const countText = (kind: AdKind, count: number) =>
  i18n.t(`search.count.${kind}`, { count, number: formatNumber(count) });
