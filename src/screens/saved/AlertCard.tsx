import type { Alert } from '@sikka/contract/alerts';
import { withFilters } from '@sikka/contract/searchEdits';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  IconButton,
  ListRow,
  Row,
  Text,
  Toggle,
  useConfirm,
} from '../../components/ui';
import { useSearchLine } from '../../hooks/useSearchText';
import { useToast } from '../../hooks/useToast';
import { dotted, useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { alertsApi } from '../../store/api/alerts';
import { space } from '../../theme';

const icons = { car: 'car-side', plate: 'card-text-outline' } as const;

export function AlertCard({ alert }: { alert: Alert }) {
  const { t, format } = useWords();
  const stack = useStack();
  const toast = useToast();
  const confirm = useConfirm();
  const [switchAlert] = alertsApi.useSwitchAlertMutation();
  const [removeAlert] = alertsApi.useRemoveAlertMutation();
  const { id, kind, active, lastNotifiedAt } = alert;
  const search = withFilters(alert);
  const line = useSearchLine(search);
  const lastMatch = lastNotifiedAt
    ? t('saved.lastMatch', { when: format.ago(lastNotifiedAt) })
    : t('saved.noMatchYet');

  async function remove() {
    const question = { title: t('saved.deleteAlertTitle'), text: line, destructive: true };
    if (await confirm({ ...question, action: t('common.delete') })) {
      removeAlert({ id }).unwrap().catch(toast.error);
    }
  }

  return (
    <Card flush>
      <ListRow
        role="link"
        icon={icons[kind]}
        label={line}
        detail={dotted(t(`common.kinds.${kind}`), lastMatch)}
        onPress={() => stack.navigate('Results', { search })}
        style={styles.search}
      />
      <Divider />
      <Row gap="md" style={styles.controls}>
        <Toggle
          label={t('saved.alertNamed', { line })}
          on={active}
          onChange={on => switchAlert({ id, active: on }).unwrap().catch(toast.error)}
        />
        <Column grow>
          <Text variant="small" color="muted">
            {t(active ? 'saved.alertOn' : 'saved.alertPaused')}
          </Text>
        </Column>
        <IconButton
          look="plain"
          icon="trash-can-outline"
          color="muted"
          label={t('saved.deleteAlertNamed', { line })}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: space.md },
  controls: { paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: 2 },
});
