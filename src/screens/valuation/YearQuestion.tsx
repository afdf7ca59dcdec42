import { latestModelYear } from '@sikka/contract/limits';
import { range } from 'd3-array';
import { Page, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import type { CarAnswers } from './answers';
import { NumberGrid } from './NumberGrid';

const YEAR_COUNT = 72;

export function YearQuestion({ onAnswer }: { onAnswer(answer: CarAnswers): void }) {
  const { t } = useWords();
  const years = range(YEAR_COUNT).map(age => latestModelYear() - age);
  return (
    <Page>
      <Text variant="display" role="heading">
        {t('valuation.questions.year')}
      </Text>
      <NumberGrid values={years} formatValue={String} onSelect={year => onAnswer({ year })} />
    </Page>
  );
}
