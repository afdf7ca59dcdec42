import type { Search } from '@sikka/contract/filters';

export interface AlertRow {
  num: number;
  id: string;
  userId: string;
  kind: Search['kind'];
  filters: string;
  active: 0 | 1;
  lastNotifiedAt: number | null;
  sentThatDay: number;
  createdAt: number;
}

export const searchOf = ({ kind, filters }: Pick<AlertRow, 'kind' | 'filters'>): Search => ({
  kind,
  filters: JSON.parse(filters) as Search['filters'],
});
