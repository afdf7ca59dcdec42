import type { Account } from '@sikka/contract/accounts';
import type { OwnLicence } from '@sikka/contract/licences';
import {
  Button,
  Card,
  Column,
  Footer,
  IconDisc,
  Loaded,
  Notice,
  Page,
  Row,
  Skeleton,
  Text,
} from '../../components/ui';
import { useOnline } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { shopsApi } from '../../store/api/shops';
import { TraderScreen } from './TraderScreen';
import { useLicenceUpload } from './useLicenceUpload';

const explanations = [
  { name: 'badge', icon: 'check-decagram-outline' },
  { name: 'name', icon: 'card-account-details-outline' },
  { name: 'privacy', icon: 'lock-outline' },
] as const;

function StatusNotices({ status, rejectionReason, expiresOn }: OwnLicence) {
  const { t, format } = useWords();
  return (
    <>
      {!!expiresOn && (
        <Notice
          tone="good"
          icon="check-decagram"
          title={t('licence.checked')}
          text={t('licence.validUntil', { date: format.date(expiresOn) })}
        />
      )}
      {status === 'pending' && (
        <Notice
          icon="clock-outline"
          title={t('licence.pendingTitle')}
          text={t('licence.pending')}
        />
      )}
      {!!rejectionReason && (
        <Notice written tone="danger" title={t('licence.rejected')} text={rejectionReason} />
      )}
      {(status === 'expired' || status === 'nameChanged') && (
        <Notice tone="warning" text={t(`licence.${status}`)} />
      )}
    </>
  );
}

function LicencePage({ trader }: { trader: Account }) {
  const { t } = useWords();
  const isOnline = useOnline();
  const query = shopsApi.useOwnLicenceQuery();
  const { pendingSource, uploadLicence } = useLicenceUpload();
  return (
    <Loaded query={query} skeleton={<Skeleton inset heights={[72, 260]} />}>
      {licence => (
        <>
          <Page>
            <StatusNotices {...licence} />
            <Card gap="lg">
              {explanations.map(({ name, icon }) => (
                <Row key={name} gap="md" align="flex-start">
                  <IconDisc name={icon} />
                  <Column grow>
                    <Text variant="label">{t(`licence.about.${name}.title`)}</Text>
                    <Text variant="small" color="muted">
                      {t(`licence.about.${name}.text`, { name: trader.displayName })}
                    </Text>
                  </Column>
                </Row>
              ))}
            </Card>
          </Page>
          <Footer>
            <Button
              icon="image-outline"
              label={t('licence.sendPhoto')}
              busy={pendingSource === 'photo'}
              disabled={!isOnline || pendingSource === 'document'}
              onPress={() => uploadLicence('photo')}
            />
            <Button
              look="tinted"
              icon="file-document-outline"
              label={t('licence.sendPdf')}
              busy={pendingSource === 'document'}
              disabled={!isOnline || pendingSource === 'photo'}
              onPress={() => uploadLicence('document')}
            />
          </Footer>
        </>
      )}
    </Loaded>
  );
}

export function LicenceScreen() {
  const { t } = useWords();
  return (
    <TraderScreen title={t('licence.title')}>
      {trader => <LicencePage trader={trader} />}
    </TraderScreen>
  );
}
