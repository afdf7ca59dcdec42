import type { StatusCounts } from '@sikka/contract/myAds';
import { Column, ListRow, RowGroup, Segmented } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

export const tabStatuses = ['active', 'paused', 'sold', 'draft'] as const;
export type TabStatus = (typeof tabStatuses)[number];

interface Props {
  status: TabStatus;
  counts: StatusCounts | undefined;
  onChange(status: TabStatus): void;
}

/** The four tabs, and a link to the hidden ads if there are any. */
export function StatusTabs({ status, counts, onChange }: Props) {
  const { t, format } = useWords();
  const stack = useStack();
  return (
    <Column gap="md">
      {!!counts?.hidden && (
        <RowGroup>
          <ListRow
            destructive
            icon="eye-off-outline"
            label={t('myAds.hiddenCount', { count: counts.hidden })}
            detail={t('myAds.hiddenHint')}
            onPress={() => stack.push('MyAds', { status: 'hidden' })}
          />
        </RowGroup>
      )}
      <Segmented
        label={t('myAds.status')}
        options={tabStatuses}
        labelOf={option => t(`myAds.tabs.${option}`)}
        getDetail={option => format.number(counts?.[option])}
        value={status}
        onChange={onChange}
      />
    </Column>
  );
}
