import type { PendingLicence } from '@sikka/contract/licences';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoViewer } from '../../../components/MediaViewer';
import { Avatar, Button, ListRow, Row, RowGroup } from '../../../components/ui';
import { useDevice } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { space } from '../../../theme';
import { ApprovalSheet, RejectionSheet } from './decisionSheets';

export function LicenceCard({ licence }: { licence: PendingLicence }) {
  const { t, format } = useWords();
  const { files } = useDevice();
  const stack = useStack();
  const toast = useToast();
  const [overlay, setOverlay] = useState<'photo' | 'approval' | 'rejection'>();
  const { trader, document, submittedAt } = licence;
  const closeOverlay = () => setOverlay(undefined);

  function openDocument() {
    if (document.kind === 'photo') setOverlay('photo');
    else files.save({ url: document.url, name: 'trade-licence.pdf' }).catch(toast.error);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          role="link"
          leading={<Avatar user={trader} />}
          label={trader.displayName}
          detail={format.ago(submittedAt)}
          onPress={() => stack.push('Seller', { id: trader.id })}
        />
        <ListRow icon="file-eye-outline" label={t('licence.queue.open')} onPress={openDocument} />
        <Row style={styles.actions}>
          <Button
            small
            look="quiet"
            label={t('licence.queue.reject')}
            style={styles.action}
            onPress={() => setOverlay('rejection')}
          />
          <Button
            small
            label={t('licence.queue.approve')}
            style={styles.action}
            onPress={() => setOverlay('approval')}
          />
        </Row>
      </RowGroup>
      {overlay === 'photo' && (
        <PhotoViewer uris={[document.url]} first={0} onClose={closeOverlay} />
      )}
      {overlay === 'approval' && <ApprovalSheet licence={licence} onClose={closeOverlay} />}
      {overlay === 'rejection' && <RejectionSheet licence={licence} onClose={closeOverlay} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { padding: space.md }, action: { flex: 1 } });
