import type { Conversation } from '@sikka/contract/chat';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Strip } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useWords } from '../../i18n/format';
import { space, useIsNarrow } from '../../theme';
import { markOf, type Entry } from './entries';
import { useCanWrite } from './useCanWrite';

const openings = {
  car: ['available', 'price', 'viewing'],
  plate: ['available', 'price', 'transfer'],
  seller: ['yes', 'meet'],
} as const;

interface Props {
  conversation: Conversation;
  entries: Entry[];
}

/** First things to say, until the user has said something. */
export function Suggestions({ conversation, entries }: Props) {
  const { t } = useWords();
  const { outbox } = useServices();
  const user = useUser();
  const canWrite = useCanWrite(conversation);
  const isNarrow = useIsNarrow();
  const { id, ad, lastSeq } = conversation;

  const mayHaveSpoken =
    entries.length < lastSeq || entries.some(entry => markOf(entry, conversation));
  if (ad?.status !== 'active' || !canWrite || mayHaveSpoken) return null;
  // "Yes, it is available" does not answer an offer, and is untrue of a reserved ad.
  if (conversation.offer || (ad.reserved && user?.id === ad.sellerId)) return null;

  const buttons = openings[user?.id === ad.sellerId ? 'seller' : ad.kind]
    .map(opening => t(`chat.suggestions.${opening}`))
    .map(body => (
      <Button
        key={body}
        small
        look="tinted"
        label={body}
        onPress={() => outbox.add(id, { kind: 'text', body })}
      />
    ));

  // On a narrow screen, wrapped buttons would cover a new chat's safety advice.
  return isNarrow ? (
    <View style={styles.strip}>
      <Strip>{buttons}</Strip>
    </View>
  ) : (
    <Row wrap justify="flex-end" style={styles.suggestions}>
      {buttons}
    </Row>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: space.lg, paddingVertical: space.md },
  strip: { paddingHorizontal: space.page, paddingTop: space.sm },
});
