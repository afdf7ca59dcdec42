import type { PublicUser } from '@sikka/contract/accounts';
import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { chatApi } from '../../store/api/chat';
import { useIsNarrow } from '../../theme';
import { ChatInvitation } from './ChatInvitation';
import { useBlocking } from './useBlocking';

function BlockedPerson({ person }: { person: PublicUser }) {
  const { t } = useWords();
  const { unblock } = useBlocking();
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <Avatar user={person} />}
        <Column grow>
          <Text variant="strong" numberOfLines={2}>
            {person.displayName}
          </Text>
        </Column>
        <Button
          small
          look="tinted"
          label={t('chat.unblock')}
          accessibilityHint={person.displayName}
          onPress={() => unblock(person)}
        />
      </Row>
    </Card>
  );
}

const renderPerson = ({ item }: { item: PublicUser }) => <BlockedPerson person={item} />;

function BlockedPeople() {
  const { t } = useWords();
  const stack = useStack();
  const toChats = () => stack.popTo('Tabs', { tab: 'chats' });
  return (
    <PagedList
      query={chatApi.useBlocksInfiniteQuery()}
      rowHeight={78}
      renderItem={renderPerson}
      empty={
        <EmptyState
          icon="account-cancel-outline"
          title={t('chat.noBlocksTitle')}
          text={t('chat.noBlocksIntro')}
          action={{ label: t('chat.toChats'), onPress: toChats }}
        />
      }
    />
  );
}

export function BlockedScreen() {
  const { t } = useWords();
  const user = useUser();
  return (
    <Screen header={<Header title={t('chat.blockedPeople')} />}>
      {user ? <BlockedPeople /> : <ChatInvitation />}
    </Screen>
  );
}
