import type { Conversation } from '@sikka/contract/chat';
import {
  Button,
  Icon,
  ListRow,
  Loaded,
  RowGroup,
  Sheet,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { markConversationRead } from '../../../store/chats';
import { useSavedReplies } from './useSavedReplies';

interface Props {
  title: string;
  /** Each of these gets the chosen reply. */
  conversations: Conversation[];
  onClose(): void;
}

export function SavedRepliesSheet({ title, conversations, onClose }: Props) {
  const { t } = useWords();
  const { outbox } = useServices();
  const dispatch = useAppDispatch();
  const stack = useStack();
  const query = useSavedReplies();

  function sendReply(body: string) {
    onClose();
    for (const { id, lastSeq } of conversations) {
      dispatch(markConversationRead({ conversationId: id, seq: lastSeq }));
      void outbox.add(id, { kind: 'text', body });
    }
  }

  function openEditor() {
    onClose();
    stack.navigate('SavedReplies');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="small" color="muted">
        {t(query.currentData?.length === 0 ? 'inbox.noReplies' : 'inbox.tapToSend')}
      </Text>
      <Loaded query={query} skeleton={<Skeleton heights={[52, 52, 52]} />}>
        {texts =>
          texts.length > 0 && (
            <RowGroup>
              {texts.map(text => (
                <ListRow
                  key={text}
                  written
                  label={text}
                  trailing={<Icon name="send" color="accent" />}
                  onPress={() => sendReply(text)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <Button
        look="quiet"
        icon="pencil-outline"
        label={t('inbox.editReplies')}
        onPress={openEditor}
      />
    </Sheet>
  );
}
