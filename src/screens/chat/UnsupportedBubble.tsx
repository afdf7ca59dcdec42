import { useOpenStorePage } from '../../hooks/useOpenStorePage';
import { useWords } from '../../i18n/format';
import { TileBubble, type BubbleProps } from './Bubble';

/** Takes the place of a message whose kind is newer than this version of the app. */
export function UnsupportedBubble(bubble: BubbleProps) {
  const { t } = useWords();
  return (
    <TileBubble
      {...bubble}
      icon="cellphone-arrow-down"
      label={t('update.unsupportedMessage')}
      onPress={useOpenStorePage()}
    />
  );
}
