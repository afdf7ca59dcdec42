import {
  getWeekdayName,
  MAX_PERIODS_PER_DAY,
  type OpeningHours,
  type OpeningPeriod,
} from '@sikka/contract/openingHours';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, RowGroup, Section, Text, ToggleRow } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { TimeChip } from './TimeChip';

const WHOLE_DAY = { opens: '09:00', closes: '21:00' };
const MIDDAY_BREAK = { start: '13:00', end: '16:00' };
const EVENING_CLOSE = '22:00';

/** Splits the period around a midday break, or adds the half of the day that it lacks. */
function addShift(period: OpeningPeriod): OpeningPeriod[] {
  const { start, end } = MIDDAY_BREAK;
  if (period.opens >= start) return [{ opens: WHOLE_DAY.opens, closes: start }, period];
  const endsByBreak = period.closes > period.opens && period.closes <= end;
  if (endsByBreak) return [period, { opens: end, closes: EVENING_CLOSE }];
  return [
    { ...period, closes: start },
    { ...period, opens: end },
  ];
}

const replaceItem = <Item,>(items: Item[], index: number, replacement: Item) =>
  items.map((item, itemIndex) => (itemIndex === index ? replacement : item));

interface DayProps {
  day: string;
  periods: OpeningPeriod[];
  /** Applied when the day is switched on. */
  defaultPeriods: OpeningPeriod[];
  onChange(periods: OpeningPeriod[]): void;
}

function DayHours({ day, periods, defaultPeriods, onChange }: DayProps) {
  const { t } = useWords();
  return (
    <Column>
      <ToggleRow
        label={day}
        on={periods.length > 0}
        onChange={isOpen => onChange(isOpen ? defaultPeriods : [])}
      />
      {periods.map((period, index) => (
        <Row key={index} style={styles.period}>
          <Row grow wrap>
            <TimeChip
              label={t('shop.opens', { day })}
              time={period.opens}
              onChange={opens => onChange(replaceItem(periods, index, { ...period, opens }))}
            />
            <Text color="muted">–</Text>
            <TimeChip
              label={t('shop.closes', { day })}
              time={period.closes}
              onChange={closes => onChange(replaceItem(periods, index, { ...period, closes }))}
            />
          </Row>
          {periods.length < MAX_PERIODS_PER_DAY ? (
            <IconButton
              look="plain"
              icon="plus"
              label={t('shop.addShift', { day })}
              onPress={() => onChange(addShift(period))}
            />
          ) : (
            <IconButton
              look="plain"
              icon="close"
              label={t('shop.removeShift', { day })}
              onPress={() => onChange(periods.filter(other => other !== period))}
            />
          )}
        </Row>
      ))}
    </Column>
  );
}

interface Props {
  hours: OpeningHours;
  onChange(hours: OpeningHours): void;
}

export function OpeningHoursField({ hours, onChange }: Props) {
  const { t, format } = useWords();
  const findPreviousPeriods = (weekday: number) =>
    hours
      .slice(0, weekday)
      .filter(periods => periods.length > 0)
      .at(-1);
  return (
    <Section title={t('shop.openingHours')}>
      <RowGroup>
        {hours.map((periods, weekday) => (
          <DayHours
            key={weekday}
            day={getWeekdayName(weekday, format.language)}
            periods={periods}
            defaultPeriods={findPreviousPeriods(weekday) ?? [WHOLE_DAY]}
            onChange={changed => onChange(replaceItem(hours, weekday, changed))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  period: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
