import { adKinds } from '@sikka/contract/adKinds';
import {
  Button,
  Column,
  EmptyState,
  Loaded,
  Notice,
  Page,
  Row,
  Skeleton,
} from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { alertsApi } from '../../store/api/alerts';
import { POLLED } from '../../store/api/api';
import { notificationsApi } from '../../store/api/notifications';
import { AlertCard } from './AlertCard';

function NewAlertButtons() {
  const { t } = useWords();
  const stack = useStack();
  return (
    <Row wrap justify="center">
      {adKinds.map(kind => (
        <Button
          key={kind}
          small
          look="tinted"
          icon="plus"
          label={t(`saved.newAlert.${kind}`)}
          onPress={() => stack.navigate('Filters', { search: { kind, filters: {} } })}
        />
      ))}
    </Row>
  );
}

export function AlertList() {
  const { t } = useWords();
  const query = alertsApi.useAlertsQuery(undefined, POLLED);
  const switches = notificationsApi.useSwitchesQuery().currentData;

  return (
    <Page>
      <Loaded query={query} skeleton={<Skeleton heights={[120, 120, 120]} />}>
        {({ items }) =>
          items.length > 0 ? (
            <Column gap="md">
              {switches?.alerts === false && <Notice tone="warning" text={t('saved.alertsOff')} />}
              {items.map(alert => (
                <AlertCard key={alert.id} alert={alert} />
              ))}
              <NewAlertButtons />
            </Column>
          ) : (
            <EmptyState
              icon="bell-plus-outline"
              title={t('saved.noAlerts')}
              text={t('saved.alertsIntro')}
            >
              <NewAlertButtons />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}
