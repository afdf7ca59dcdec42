import { getRarity } from '@sikka/contract/plateRarity';
import { useWords } from '../../i18n/format';
import { Card, Column, IconDisc, Row, Text } from '../ui';

const LENGTH_KEYS = ['one', 'two', 'three', 'four', 'five'] as const;

/** A class of up to this many numbers is described with "only". */
const MAX_SMALL_CLASS_SIZE = 20;

/** How many numbers are like `number`. Renders nothing for five digits without a pattern. */
export function PlateRarity({ number }: { number: string | null }) {
  const { t, format } = useWords();
  if (!number) return null;
  const { pattern, count } = getRarity(number);
  const lengthKey = LENGTH_KEYS[number.length - 1];
  if (!lengthKey || (!pattern && lengthKey === 'five')) return null;

  const values = {
    total: format.number(count),
    group: t(`plate.groups.${pattern ?? 'plain'}`, { length: t(`plate.lengths.${lengthKey}`) }),
  };
  return (
    <Card accessible>
      <Row gap="md">
        <IconDisc name="diamond-stone" tone="accent" />
        <Column grow>
          <Text weight="medium">
            {t(count <= MAX_SMALL_CLASS_SIZE ? 'plate.rarityOfFew' : 'plate.rarity', values)}
          </Text>
          <Text variant="caption" color="muted">
            {t('plate.rarityScope')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
