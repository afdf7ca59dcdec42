import { CarOutline } from '../../components/catalogue/CarOutline';
import { useTrimWords } from '../../components/catalogue/useTrimWords';
import { FactGrid, ListRow, Loaded, RowGroup, Section, Skeleton, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { hasCode } from '../../services/requestError';
import { useTrimQuery } from '../../store/api/catalogue';

/** What the catalogue knows of the trim that the seller picked. */
export function TrimSpecs({ id }: { id: string }) {
  const { t } = useWords();
  const words = useTrimWords();
  const stack = useStack();
  const query = useTrimQuery({ id });
  if (hasCode(query.error, 'notFound')) return null;
  return (
    <Section title={t('catalogue.fromCatalogue')}>
      <Loaded query={query} skeleton={<Skeleton heights={[200, 64]} />}>
        {trim => (
          <>
            <FactGrid
              facts={words.facts(trim, [
                'powerHp',
                'accel0to100s',
                'batteryKwh',
                'rangeKm',
                'torqueNm',
                'kerbWeightKg',
                'lengthMm',
                'widthMm',
                'heightMm',
                'wheelbaseMm',
              ])}
            />
            <RowGroup>
              <ListRow
                role="link"
                label={words.name(trim)}
                detail={t('catalogue.allSpecs')}
                leading={<CarOutline car={trim} length={60} />}
                onPress={() => stack.push('Trim', { id })}
              />
            </RowGroup>
            <Text variant="caption" color="muted">
              {words.formatCaveat([trim])}
            </Text>
          </>
        )}
      </Loaded>
    </Section>
  );
}
