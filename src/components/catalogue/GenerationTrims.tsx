import type { Model, Trim } from '@sikka/contract/catalogue';
import { useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { dotted, UNKNOWN, useWords } from '../../i18n/format';
import { useTrimsQuery } from '../../store/api/catalogue';
import { space } from '../../theme';
import { CompareTick } from '../compare/CompareTick';
import { Chip, ListRow, Loaded, Row, RowGroup, Section, Skeleton, Strip, Text } from '../ui';
import { useTrimWords } from './useTrimWords';

interface Props {
  model: Model;
  /** The newest generation by default. */
  initialGenerationId?: string;
  onPick(trim: Trim): void;
  /** Shown above the trims, and given the first of them. */
  Summary?: ComponentType<{ trim: Trim }>;
}

function TrimRow({ trim, onPick }: { trim: Trim } & Pick<Props, 'onPick'>) {
  const { t, format } = useWords();
  const words = useTrimWords();
  const time = words.figure(trim, 'accel0to100s');
  const detailLines = [
    dotted(
      words.figure(trim, 'powerHp'),
      time !== UNKNOWN && t('catalogue.acceleration', { time }),
    ),
    dotted(
      format.label('fuel', trim.fuel),
      trim.fuel === 'electric'
        ? words.figure(trim, 'rangeKm')
        : format.label('transmission', trim.transmission),
      format.label('drive', trim.drive),
    ),
  ];
  return (
    <Row gap="none" style={styles.line}>
      <CompareTick item={trim} />
      <ListRow
        label={words.name(trim)}
        detail={detailLines.filter(Boolean).join('\n')}
        onPress={() => onPick(trim)}
        style={styles.link}
      />
    </Row>
  );
}

/** A model's generations, and the trims of the one that is chosen. */
export function GenerationTrims({ model, initialGenerationId, onPick, Summary }: Props) {
  const { t } = useWords();
  const words = useTrimWords();
  const query = useTrimsQuery({ make: model.makeName, model: model.name });
  const initial = model.generations.find(({ id }) => id === initialGenerationId);
  const [chosenId, setChosenId] = useState((initial ?? model.generations[0])?.id);
  const trims = query.currentData?.filter(trim => trim.generation.id === chosenId) ?? [];

  return (
    <>
      <Strip>
        {model.generations.map(generation => (
          <Chip
            key={generation.id}
            role="radio"
            label={words.years(generation)}
            detail={words.generationName(generation)}
            selected={generation.id === chosenId}
            onPress={() => setChosenId(generation.id)}
          />
        ))}
      </Strip>
      <Loaded query={query} skeleton={<Skeleton heights={[180, 64, 64, 64]} />}>
        {() => (
          <>
            {Summary && trims[0] && <Summary trim={trims[0]} />}
            <Section
              title={t('catalogue.trims')}
              action={
                <Text variant="caption" color="muted">
                  {t('catalogue.tickHint')}
                </Text>
              }
            >
              <RowGroup>
                {trims.map(trim => (
                  <TrimRow key={trim.id} trim={trim} onPick={onPick} />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingStart: space.xs },
  link: { flex: 1, paddingStart: space.xs },
});
