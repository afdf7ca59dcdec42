import type { TitledAd } from '@sikka/contract/adTitle';
import type { MyAd } from '@sikka/contract/myAds';
import { shallowEqual } from 'react-redux';
import { AdThumbnail } from '../../components/ad/AdPicture';
import { Button, ListRow, RowGroup, Section } from '../../components/ui';
import { useAppSelector } from '../../hooks/store';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { getBlocker, getUnsavedFields, isUnsynced, type AdEdit } from '../../store/adEdit';
import { selectClosedDrafts } from '../../store/adEdits';
import { myAdsApi } from '../../store/api/myAds';

const MAX_VISIBLE_DRAFTS = 2;

const statusIcons = {
  saved: 'cloud-check-outline',
  local: 'cloud-off-outline',
  conflict: 'alert-outline',
  deleted: 'alert-outline',
} as const;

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

function StoredDraftRow({ editKey, edit }: { editKey: string; edit: AdEdit }) {
  const { t, format } = useWords();
  const stack = useStack();
  const { kind, baseline } = edit;
  const status = getBlocker(edit) ?? (isUnsynced(edit) ? 'local' : 'saved');
  return (
    <ListRow
      icon={statusIcons[status]}
      label={format.title({ ...baseline, ...getUnsavedFields(edit), kind } as TitledAd)}
      detail={t(`sell.status.${status}`)}
      onPress={() => stack.navigate(kind === 'car' ? 'SellCar' : 'SellPlate', { editKey })}
    />
  );
}

/** The drafts stored on this phone, then the user's newest others. Renders nothing if there are none. */
export function UnfinishedDrafts() {
  const { t } = useWords();
  const stack = useStack();
  const { currentData } = myAdsApi.useMyAdsFirstPageQuery({ status: 'draft' });
  const storedDrafts = Object.entries(useAppSelector(selectClosedDrafts, shallowEqual));
  const drafts = (currentData?.items ?? []).filter(
    ({ id }) => !storedDrafts.some(([, edit]) => edit.adId === id),
  );
  if (drafts.length === 0 && storedDrafts.length === 0) return null;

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
        {storedDrafts.map(([key, edit]) => (
          <StoredDraftRow key={key} editKey={key} edit={edit} />
        ))}
        {drafts.slice(0, MAX_VISIBLE_DRAFTS).map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </RowGroup>
    </Section>
  );
}
