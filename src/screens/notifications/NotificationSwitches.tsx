import type { Switches } from '@sikka/contract/notifications';
import { Field, Loaded, RowGroup, Skeleton, ToggleRow, type IconName } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { notificationsApi } from '../../store/api/notifications';
import { kindIcons } from './kindIcons';

const rows: [keyof Switches, IconName][] = [
  ['chats', kindIcons.chat],
  ['alerts', kindIcons.alert],
  ['follows', kindIcons.follow],
  ['priceDrops', kindIcons.priceDrop],
  ['email', 'email-outline'],
];

export function NotificationSwitches() {
  const { t } = useWords();
  const toast = useToast();
  const [change] = notificationsApi.useSetSwitchesMutation();
  return (
    <Field label={t('notifications.title')}>
      <Loaded query={notificationsApi.useSwitchesQuery()} skeleton={<Skeleton heights={[316]} />}>
        {switches => (
          <RowGroup>
            {rows.map(([name, icon]) => (
              <ToggleRow
                key={name}
                icon={icon}
                label={t(`notifications.switches.${name}`)}
                detail={t(`notifications.switchDetails.${name}`)}
                on={switches[name]}
                onChange={on =>
                  change({ [name]: on })
                    .unwrap()
                    .catch(toast.error)
                }
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Field>
  );
}
