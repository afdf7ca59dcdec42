import type { YearValue } from '@sikka/contract/prices';
import { View } from 'react-native';
import { Card, Column, Row, Section, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { radius, themedStyles } from '../../theme';

/** A bar for each model year. Renders nothing without a second year to compare. */
export function ValueByYear({
  values,
  selectedYear,
}: {
  values: YearValue[];
  selectedYear: number;
}) {
  const { t, format } = useWords();
  const styles = useStyles();
  if (values.length < 2) return null;

  const maxAed = Math.max(...values.map(({ typicalAed }) => typicalAed));
  return (
    <Section title={t('valuation.byYear')}>
      <Card gap="md">
        {values.map(({ year, typicalAed }) => {
          const isSelected = year === selectedYear;
          const textProps = isSelected
            ? ({ variant: 'label', color: 'accent' } as const)
            : ({ variant: 'small', color: 'muted' } as const);
          return (
            <Column key={year} accessible gap="xs">
              <Row justify="space-between">
                <Text {...textProps}>{year}</Text>
                <Text {...textProps}>{format.aed(typicalAed)}</Text>
              </Row>
              <View
                style={[
                  styles.bar,
                  !isSelected && styles.otherYear,
                  { width: `${(100 * typicalAed) / maxAed}%` },
                ]}
              />
            </Column>
          );
        })}
        <Text variant="caption" color="muted">
          {t('valuation.byYearHint')}
        </Text>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { height: 10, borderRadius: radius.full, backgroundColor: colors.accent },
  otherYear: { opacity: 0.35 },
}));
