import { withFilters } from '@sikka/contract/searchEdits';
import { searchSubject } from '@sikka/contract/searchWords';
import type { ResolvedCar } from '../../components/catalogue/useModelSearch';
import { useTrimWords } from '../../components/catalogue/useTrimWords';
import { ListRow, RowGroup, Section } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

/** The generations or the variant that a search names, with a link to their ads. */
export function ResolvedCarSection({ car }: { car: ResolvedCar }) {
  const { t, format } = useWords();
  const words = useTrimWords();
  const stack = useStack();
  const { make, model, variantName, generations, trims } = car;
  if (!variantName && generations.length === 0) return null;

  const search = withFilters(
    { kind: 'car', filters: { makes: [make.name], models: [model.name] } },
    { generations: generations.map(({ id }) => id), variants: variantName ? [variantName] : [] },
  );
  const generationRows = generations.map(generation => (
    <ListRow
      key={generation.id}
      icon="calendar-range"
      label={words.generationName(generation)}
      detail={words.years(generation)}
      onPress={() =>
        stack.navigate('Model', { make: make.name, model: model.name, generationId: generation.id })
      }
    />
  ));
  const trimRows = trims.map(trim => (
    <ListRow
      key={trim.id}
      icon="engine-outline"
      label={words.name(trim)}
      detail={words.generation(trim.generation)}
      onPress={() => stack.push('Trim', { id: trim.id })}
    />
  ));

  return (
    <Section title={searchSubject(search, format.language, [make])}>
      <RowGroup>
        {trims.length > 0 ? trimRows : generationRows}
        <ListRow
          icon="tag-outline"
          label={t('catalogue.viewAds')}
          onPress={() => stack.push('Results', { search })}
        />
      </RowGroup>
    </Section>
  );
}
