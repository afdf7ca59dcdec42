import type { AdStatus } from '@sikka/contract/adStatus';
import { myAdsEndpoints, type BulkAction } from '@sikka/contract/myAds';
import { useState, useTransition } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Footer, Header, ProgressBar, Row, useConfirm } from '../../components/ui';
import { useOnline } from '../../hooks/store';
import { useBulkChange } from '../../hooks/useBulkChange';
import { getStatusChanges } from '../../hooks/useOwnerActions';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { RepriceSheet } from './RepriceSheet';
import type { Selection } from './useSelection';

interface HeaderProps {
  selection: Selection;
  status: AdStatus;
  /** The search text, which Select all respects. */
  q: string;
}

export function SelectionHeader({ selection, status, q }: HeaderProps) {
  const { t, format } = useWords();
  const { http } = useServices();
  const toast = useToast();
  const [isLoading, startLoading] = useTransition();

  async function selectAll() {
    const { items } = await http.call(myAdsEndpoints.listAll, {
      status,
      q,
      language: format.language,
    });
    selection.addAds(items);
  }

  return (
    <Header
      title={t('myAds.selectedCount', { total: selection.ids.length })}
      back={selection.exitSelection}
    >
      <Button
        small
        look="plain"
        label={t('myAds.selectAll')}
        busy={isLoading}
        onPress={() => startLoading(() => selectAll().catch(toast.error))}
      />
    </Header>
  );
}

export function SelectionFooter({ selection, status }: { selection: Selection; status: AdStatus }) {
  const { t } = useWords();
  const toast = useToast();
  const confirm = useConfirm();
  const isOnline = useOnline();
  const { http } = useServices();
  const { changeAds, isRunning, progress } = useBulkChange();
  const [isRepricing, setIsRepricing] = useState(false);
  const { ids } = selection;
  const isDisabled = ids.length === 0 || !isOnline || isRunning;

  async function applyAction(action: BulkAction) {
    const question = {
      title: t('myAds.soldTitle', { count: ids.length }),
      text: t('myAds.soldIntro'),
      action: t('ad.actions.sold'),
    };
    if (action === 'sold' && !(await confirm(question))) return;
    const changed = await changeAds(ids, batch =>
      http.call(myAdsEndpoints.changeStatus, { ids: batch, action }),
    );
    selection.exitSelection();
    toast.show(
      changed === ids.length
        ? t(`myAds.done.${action}`, { count: ids.length })
        : t('myAds.partlyDone', { changed, total: ids.length }),
    );
  }

  return (
    <Footer>
      {isRunning && <ProgressBar label={t('common.loading')} fraction={progress} />}
      <Row wrap>
        {getStatusChanges(status).map(({ action }) => (
          <Button
            key={action}
            small
            look={action === 'sold' ? 'tinted' : 'filled'}
            label={t(`ad.actions.${action}`)}
            disabled={isDisabled}
            onPress={() => applyAction(action).catch(toast.error)}
            style={styles.action}
          />
        ))}
        <Button
          small
          look="tinted"
          label={t('reprice.action')}
          disabled={isDisabled}
          onPress={() => setIsRepricing(true)}
          style={styles.action}
        />
      </Row>
      {isRepricing && (
        <RepriceSheet
          ads={selection.ads}
          onRepriced={selection.exitSelection}
          onClose={() => setIsRepricing(false)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.sm } });
