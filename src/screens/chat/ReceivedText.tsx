import type { Message } from '@sikka/contract/chat';
import { needsTranslating } from '@sikka/contract/translation';
import { TranslateButton } from '../../components/translation/TranslateButton';
import { TranslatedText } from '../../components/translation/TranslatedText';
import { TranslationNote } from '../../components/translation/TranslationNote';
import { useTranslator } from '../../components/translation/useTranslator';
import { useWords } from '../../i18n/format';
import { Bubble, Stamp, TextBubble } from './Bubble';

interface Props {
  entry: Message;
  body: string;
}

function Translatable({ entry, body }: Props) {
  const translator = useTranslator({
    source: 'message',
    id: entry.conversationId,
    seq: entry.seq,
    text: body,
  });
  return (
    <>
      <Bubble entry={entry}>
        <TranslatedText text={body} {...translator.translated} />
        <TranslationNote translator={translator} />
        <Stamp entry={entry} />
      </Bubble>
      <TranslateButton translator={translator} />
    </>
  );
}

/** The other person's words, with Translate under them if they are not in the app's language. */
export function ReceivedText(props: Props) {
  const { language } = useWords().format;
  return needsTranslating(props.body, language) ? (
    <Translatable {...props} />
  ) : (
    <TextBubble {...props} />
  );
}
