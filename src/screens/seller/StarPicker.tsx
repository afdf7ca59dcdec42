import { starScale, type ReviewFields } from '@sikka/contract/reviews';
import type { Control } from 'react-hook-form';
import { Column, Icon, Row, Tap, Text, useFormField } from '../../components/ui';
import { useWords } from '../../i18n/format';

export function StarPicker({ control }: { control: Control<ReviewFields> }) {
  const { t } = useWords();
  const { value, onChange, error } = useFormField({ control, name: 'stars' });
  const picked = starScale.find(rating => rating === value);
  return (
    <Column gap="xs" align="center">
      <Row gap="xs" role="radiogroup" aria-label={t('seller.rating')}>
        {starScale.map(rating => {
          const lit = rating <= (picked ?? 0);
          return (
            <Tap
              key={rating}
              role="radio"
              label={t('seller.outOfFive', { rating })}
              aria-checked={rating === picked}
              onPress={() => onChange(rating)}
            >
              <Icon
                name={lit ? 'star' : 'star-outline'}
                size={48}
                color={lit ? 'star' : 'outline'}
              />
            </Tap>
          );
        })}
      </Row>
      <Text variant="label" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? t(picked ? `seller.verdicts.stars${picked}` : 'seller.tapToRate')}
      </Text>
    </Column>
  );
}
