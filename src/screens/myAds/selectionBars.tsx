import type { AdStatus } from '@sikka/contract/adStatus';
import { MAX_BULK_AD_COUNT, type BulkAction } from '@sikka/contract/myAds';
import { StyleSheet } from 'react-native';
import { Button, Footer, Header, Row, useConfirm } from '../../components/ui';
import { useOnline } from '../../hooks/store';
import { getStatusChanges } from '../../hooks/useOwnerActions';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { myAdsApi } from '../../store/api/myAds';
import { space } from '../../theme';
import type { Selection } from './useSelection';

interface HeaderProps {
  selection: Selection;
  /** The ads that the list has loaded, out of `totalCount`. */
  loadedIds: string[];
  totalCount: number;
}

export function SelectionHeader({ selection, loadedIds, totalCount }: HeaderProps) {
  const { t } = useWords();
  const selectableIds = loadedIds.slice(0, MAX_BULK_AD_COUNT);
  const label =
    selectableIds.length < totalCount
      ? t('myAds.selectFirst', { total: selectableIds.length })
      : t('myAds.selectAll');
  return (
    <Header
      title={t('myAds.selectedCount', { total: selection.ids.length })}
      back={selection.exitSelection}
    >
      {selectableIds.some(id => !selection.ids.includes(id)) && (
        <Button small look="plain" label={label} onPress={() => selection.addIds(selectableIds)} />
      )}
    </Header>
  );
}

export function SelectionFooter({ selection, status }: { selection: Selection; status: AdStatus }) {
  const { t } = useWords();
  const toast = useToast();
  const confirm = useConfirm();
  const isOnline = useOnline();
  const [changeStatuses, request] = myAdsApi.useChangeAdStatusesMutation();
  const { ids } = selection;

  async function applyAction(action: BulkAction) {
    const question = {
      title: t('myAds.soldTitle', { count: ids.length }),
      text: t('myAds.soldIntro'),
      action: t('ad.actions.sold'),
    };
    if (action === 'sold' && !(await confirm(question))) return;
    const { skippedIds } = await changeStatuses({ ids, action }).unwrap();
    selection.exitSelection();
    toast.show(
      skippedIds.length === 0
        ? t(`myAds.done.${action}`, { count: ids.length })
        : t('myAds.partlyDone', { changed: ids.length - skippedIds.length, total: ids.length }),
    );
  }

  return (
    <Footer>
      <Row>
        {getStatusChanges(status).map(({ action, icon }) => (
          <Button
            key={action}
            look={action === 'sold' ? 'tinted' : 'filled'}
            icon={icon}
            label={t(`ad.actions.${action}`)}
            disabled={ids.length === 0 || !isOnline || request.isLoading}
            busy={request.isLoading && request.originalArgs?.action === action}
            onPress={() => applyAction(action).catch(toast.error)}
            style={styles.action}
          />
        ))}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({ action: { flex: 1, paddingHorizontal: space.sm } });
