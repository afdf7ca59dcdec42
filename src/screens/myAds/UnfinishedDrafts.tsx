import type { MyAd } from '@sikka/contract/myAds';
import { AdThumbnail } from '../../components/ad/AdPicture';
import { Button, ListRow, RowGroup, Section } from '../../components/ui';
import { useAppSelector } from '../../hooks/store';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { selectUnsyncedDrafts } from '../../store/adEdits';
import { myAdsApi } from '../../store/api/myAds';

const MAX_VISIBLE_DRAFTS = 2;

function DraftRow({ draft }: { draft: MyAd }) {
  const { t, format } = useWords();
  const { edit } = useOwnerActions(draft);
  return (
    <ListRow
      leading={<AdThumbnail ad={draft} width={64} />}
      label={format.title(draft)}
      detail={t('myAds.savedAgo', { when: format.ago(draft.updatedAt) })}
      onPress={edit}
    />
  );
}

/** The signed-in user's unsynced drafts, then their newest others. Renders nothing if there are none. */
export function UnfinishedDrafts() {
  const { t } = useWords();
  const stack = useStack();
  const { currentData } = myAdsApi.useMyAdsFirstPageQuery({ status: 'draft' });
  const unsyncedDrafts = useAppSelector(selectUnsyncedDrafts);
  const drafts = (currentData?.items ?? []).filter(
    ({ id }) => !unsyncedDrafts.some(({ edit }) => edit.adId === id),
  );
  if (drafts.length === 0 && unsyncedDrafts.length === 0) return null;

  const seeAllButton = drafts.length > MAX_VISIBLE_DRAFTS && (
    <Button
      small
      look="plain"
      label={t('common.seeAll')}
      onPress={() => stack.navigate('MyAds', { status: 'draft' })}
    />
  );
  return (
    <Section title={t('myAds.unfinished')} action={seeAllButton}>
      <RowGroup>
        {unsyncedDrafts.map(({ key, edit, changes }) => (
          <ListRow
            key={key}
            icon="cloud-off-outline"
            label={changes.title}
            detail={t('sell.status.local')}
            onPress={() =>
              stack.navigate(edit.kind === 'car' ? 'SellCar' : 'SellPlate', { editKey: key })
            }
          />
        ))}
        {drafts.slice(0, MAX_VISIBLE_DRAFTS).map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </RowGroup>
    </Section>
  );
}
