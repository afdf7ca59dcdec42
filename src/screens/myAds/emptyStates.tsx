import type { StatusCounts } from '@sikka/contract/myAds';
import { EmptyState, type IconName } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { tabStatuses, type TabStatus } from './StatusTabs';

const statusIcons: Record<TabStatus, IconName> = {
  active: 'tag-outline',
  paused: 'pause',
  sold: 'check-decagram-outline',
  draft: 'file-document-edit-outline',
};

export function EmptyTab({ status }: { status: TabStatus }) {
  const { t } = useWords();
  const stack = useStack();
  const newAdAction = {
    label: t('myAds.newAd'),
    onPress: () => stack.popTo('Tabs', { tab: 'sell' }),
  };
  return (
    <EmptyState
      icon={statusIcons[status]}
      title={t(`myAds.emptyTitle.${status}`)}
      text={t(`myAds.emptyIntro.${status}`)}
      action={status === 'active' || status === 'draft' ? newAdAction : undefined}
    />
  );
}

interface NoSearchResultsProps {
  counts: StatusCounts | undefined;
  onStatusChange(status: TabStatus): void;
  onClear(): void;
}

/** Offers the first other tab that has a match. */
export function NoSearchResults({ counts, onStatusChange, onClear }: NoSearchResultsProps) {
  const { t } = useWords();
  const matchingStatus = tabStatuses.find(status => counts?.[status]);
  if (matchingStatus) {
    const action = {
      label: t('myAds.showMatches', { tab: t(`myAds.tabs.${matchingStatus}`) }),
      onPress: () => onStatusChange(matchingStatus),
    };
    return <EmptyState icon="magnify" title={t('myAds.noMatchesHere')} action={action} />;
  }
  return (
    <EmptyState
      icon="magnify"
      title={t(counts?.hidden ? 'myAds.noMatchesHere' : 'common.noMatches')}
      text={t('myAds.noMatchesIntro')}
      action={{ label: t('myAds.clearSearch'), onPress: onClear }}
    />
  );
}
