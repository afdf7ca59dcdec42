import type { Content } from '@sikka/contract/moderation';
import { Stars } from '../../components/Stars';
import { Column, Text } from '../../components/ui';
import { dotted, leftToRight, useWords } from '../../i18n/format';

/** What an ad or a review says, now or when it was reported. */
export function TargetContent({ content }: { content: Content }) {
  const { format } = useWords();
  const { stars, priceAed, mileageKm, vin, text } = content;
  const figures = dotted(format.aed(priceAed), format.km(mileageKm));
  if (!stars && !figures && !vin && !text) return null;
  return (
    <Column gap="xs">
      {!!stars && <Stars rating={stars} />}
      {!!figures && <Text variant="label">{figures}</Text>}
      {!!vin && (
        <Text variant="caption" color="muted" selectable>
          {leftToRight(vin)}
        </Text>
      )}
      {!!text && (
        <Text variant="small" written selectable>
          {text}
        </Text>
      )}
    </Column>
  );
}
