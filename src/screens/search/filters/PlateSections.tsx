import { NO_CODE, plateCodes, platePatterns } from '@sikka/contract/plates';
import { digitCountLabel } from '@sikka/contract/searchWords';
import { choicesOf } from '@sikka/contract/vocabulary';
import { View } from 'react-native';
import { CheckMark, ListRow, Row, RowGroup, Section, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { radius, themedStyles, useIsNarrow } from '../../../theme';
import { ChipSection, ChoiceSection, formatOptionCount, OptionPicker } from './options';
import { PriceSection } from './ranges';
import { NumberLine, TypedFilter } from './TypedFilter';
import type { FormProps } from './useFilterForm';

const FRAGMENTS = ['startsWith', 'contains', 'endsWith'] as const;

function Codes({ form }: FormProps) {
  const { t } = useWords();
  const emirates = form.filters.emirates ?? choicesOf('emirate');
  const codes = new Set([NO_CODE, ...emirates.flatMap(emirate => plateCodes[emirate].known)]);
  const options = [...codes].map(value => ({ value, label: value || t('specs.noCode') }));
  return (
    <Section title={t('specs.code')}>
      <OptionPicker form={form} name="codes" label={t('specs.code')} options={options} />
    </Section>
  );
}

function Numbers({ form }: FormProps) {
  const { t } = useWords();
  return (
    <Section title={t('specs.number')}>
      <TypedFilter
        latin
        hideLabel
        form={form}
        name="number"
        label={t('specs.number')}
        placeholder={t('search.numberExample')}
        hint={t('search.numberHelp')}
        autoCapitalize="characters"
      />
      <NumberLine
        form={form}
        label={t('specs.number')}
        fields={FRAGMENTS.map(name => ({ name, label: t(`search.${name}`) }))}
      />
    </Section>
  );
}

function Patterns({ form }: FormProps) {
  const { t, format } = useWords();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Section title={t('specs.platePattern')}>
      <RowGroup>
        {choicesOf('platePattern').map(pattern => {
          const checked = !!form.filters.patterns?.includes(pattern);
          const { example } = platePatterns[pattern];
          const exampleText = t('search.suchAs', { example });
          return (
            <ListRow
              key={pattern}
              role="checkbox"
              aria-checked={checked}
              label={format.label('platePattern', pattern)}
              detail={isNarrow ? exampleText : undefined}
              accessibilityHint={exampleText}
              onPress={() => form.toggle('patterns', pattern)}
              leading={
                !isNarrow && (
                  <View style={styles.example}>
                    <Text variant="title" weight="plate" align="center">
                      {example}
                    </Text>
                  </View>
                )
              }
              trailing={
                <Row gap="md">
                  <Text variant="small" color="muted">
                    {formatOptionCount(form.counts.options.patterns, pattern)}
                  </Text>
                  <CheckMark checked={checked} />
                </Row>
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function PlateSections({ form }: FormProps) {
  const { t, format } = useWords();
  const digitCounts = [1, 2, 3, 4, 5].map(value => ({
    value,
    label: digitCountLabel(value, format.language),
  }));
  return (
    <>
      <ChoiceSection {...form.getListProps('emirates')} />
      <ChoiceSection {...form.getListProps('plateTypes')} />
      <Codes form={form} />
      <ChipSection
        {...form.getListProps('digitCounts')}
        title={t('specs.digitCount')}
        options={digitCounts}
      />
      <Numbers form={form} />
      <Patterns form={form} />
      <PriceSection form={form} />
      <ChoiceSection {...form.getListProps('sellerTypes')} />
      <ChoiceSection {...form.getListProps('licences')} />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  example: { minWidth: 64, borderRadius: radius.small, backgroundColor: colors.quiet },
}));
