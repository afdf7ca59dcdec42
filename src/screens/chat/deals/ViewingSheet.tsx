import type { ProposalContent } from '@sikka/contract/proposals';
import { isoTime, startOfDubaiDay } from '@sikka/contract/time';
import { formatUaeDate, formatUaeTime } from '@sikka/contract/uaeTime';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PinPicker } from '../../../components/map/PinPicker';
import { Button, Chip, Field, Row, Segmented, Sheet, Strip } from '../../../components/ui';
import type { Coordinates } from '../../../device/types';
import { useWords } from '../../../i18n/format';
import { getFirstDay, listDays, listSlots, periods, type Period } from './viewingSlots';

interface Props {
  initialPlace?: Coordinates;
  onSubmit(content: ProposalContent): void;
  onClose(): void;
}

export function ViewingSheet({ initialPlace, onSubmit, onClose }: Props) {
  const { t, format } = useWords();
  const [now] = useState(Date.now);
  const [day, setDay] = useState(getFirstDay(now));
  const [period, setPeriod] = useState<Period>('evening');
  const [selectedTime, setSelectedTime] = useState<number>();
  const [place, setPlace] = useState(initialPlace);
  const [isPickingPlace, setIsPickingPlace] = useState(false);
  const slots = listSlots(day, period, now);
  const startsAt = slots.find(time => time === selectedTime);

  function submit() {
    if (startsAt) onSubmit({ kind: 'viewing', startsAt: isoTime(startsAt), place });
    onClose();
  }

  return (
    <>
      <Sheet title={t('deals.create.viewing')} onClose={onClose}>
        <Field label={t('deals.day')}>
          <Strip>
            {listDays(now).map(option => (
              <Chip
                key={option}
                role="radio"
                label={formatUaeDate(startOfDubaiDay(option), format.language)}
                selected={option === day}
                onPress={() => setDay(option)}
              />
            ))}
          </Strip>
        </Field>
        <Field label={t('deals.time')} hint={slots.length === 0 ? t('deals.noTimes') : undefined}>
          <Segmented<Period>
            label={t('deals.time')}
            options={periods}
            labelOf={option => t(`deals.periods.${option}`)}
            value={period}
            onChange={setPeriod}
          />
          <Row wrap role="radiogroup" aria-label={t('deals.time')}>
            {slots.map(time => (
              <Chip
                key={time}
                role="radio"
                label={formatUaeTime(time, format.language)}
                selected={time === startsAt}
                onPress={() => setSelectedTime(time)}
                style={styles.slot}
              />
            ))}
          </Row>
        </Field>
        <Button
          small
          look="tinted"
          icon={place ? 'map-marker-remove-outline' : 'map-marker-plus-outline'}
          label={t(place ? 'deals.removePin' : 'deals.addPin')}
          onPress={() => (place ? setPlace(undefined) : setIsPickingPlace(true))}
        />
        <Button label={t('deals.sendViewing')} disabled={!startsAt} onPress={submit} />
      </Sheet>
      {isPickingPlace && (
        <PinPicker
          title={t('deals.addPin')}
          safetyTip={t('chat.meetingTip')}
          confirmLabel={t('deals.usePlace')}
          onPick={setPlace}
          onClose={() => setIsPickingPlace(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ slot: { flexGrow: 1, maxWidth: '50%' } });
