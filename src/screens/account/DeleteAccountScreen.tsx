import { useState } from 'react';
import {
  Button,
  Card,
  Footer,
  Header,
  IconDisc,
  Notice,
  Page,
  Row,
  Screen,
  Section,
  Text,
  useConfirm,
} from '../../components/ui';
import { useAppDispatch, useUser } from '../../hooks/store';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { deleteAccount } from '../../store/deleteAccount';
import { GuestInvitation } from './GuestInvitation';

const consequences = {
  removed: [
    ['identity', 'account-outline'],
    ['ads', 'tag-outline'],
    ['saved', 'heart-outline'],
    ['reviews', 'star-outline'],
    ['attachments', 'paperclip'],
  ],
  kept: [
    ['chats', 'chat-outline'],
    ['reports', 'flag-outline'],
    ['cases', 'shield-search'],
    ['blocks', 'account-cancel-outline'],
  ],
} as const;

function Consequences({ fate }: { fate: keyof typeof consequences }) {
  const { t } = useWords();
  return (
    <Section title={t(`leaving.${fate}`)}>
      <Card gap="md">
        {consequences[fate].map(([thing, icon]) => (
          <Row key={thing} gap="md">
            <IconDisc name={icon} tone={fate === 'removed' ? 'danger' : 'neutral'} />
            <Text variant="small">{t(`leaving.things.${thing}`)}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function DeleteAccountScreen() {
  const { t } = useWords();
  const user = useUser();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function leave() {
    const question = {
      title: t('leaving.question'),
      text: t('leaving.warning'),
      action: t('leaving.confirm'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    setBusy(true);
    await dispatch(deleteAccount()).finally(() => setBusy(false));
  }

  return (
    <Screen header={<Header title={t('leaving.title')} subtitle={user?.email} />}>
      {user ? (
        <>
          <Page>
            {!!user.hiddenReason && <Notice tone="warning" text={t('leaving.barred')} />}
            <Consequences fate="removed" />
            <Consequences fate="kept" />
          </Page>
          <Footer>
            <Button
              look="danger"
              label={t('leaving.action')}
              busy={busy}
              onPress={() => leave().catch(toast.error)}
            />
          </Footer>
        </>
      ) : (
        <GuestInvitation />
      )}
    </Screen>
  );
}
