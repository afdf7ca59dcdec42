import { formatClockTime } from '@sikka/contract/openingHours';
import { range } from 'd3-array';
import { useState } from 'react';
import { Chip, PickerSheet } from '../../components/ui';
import { useWords } from '../../i18n/format';

/** Every half hour, starting in the morning so that the likely times come first. */
const TIMES = [...range(7, 24), ...range(7)]
  .map(hour => String(hour).padStart(2, '0'))
  .flatMap(hour => [`${hour}:00`, `${hour}:30`]);

interface Props {
  label: string;
  time: string;
  onChange(time: string): void;
}

export function TimeChip({ label, time, onChange }: Props) {
  const { language } = useWords().format;
  const [isPicking, setIsPicking] = useState(false);
  const text = formatClockTime(time, language);
  return (
    <>
      <Chip label={text} aria-label={`${label}: ${text}`} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <PickerSheet
          title={label}
          options={TIMES.map(value => ({ value, label: formatClockTime(value, language) }))}
          selected={[time]}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
