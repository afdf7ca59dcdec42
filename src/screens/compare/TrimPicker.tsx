import type { Make, Model, Trim } from '@sikka/contract/catalogue';
import { useState } from 'react';
import { GenerationTrims } from '../../components/catalogue/GenerationTrims';
import { ModelRow } from '../../components/catalogue/ModelRow';
import { NameSearchField } from '../../components/catalogue/NameSearchField';
import { hasSpecs } from '../../components/catalogue/searchModels';
import { useModelSearch } from '../../components/catalogue/useModelSearch';
import { useCompare } from '../../components/compare/useCompare';
import {
  EmptyState,
  Loaded,
  Page,
  RowGroup,
  SelectField,
  Sheet,
  Skeleton,
} from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';

interface Car {
  make: Make;
  model: Model;
}

const SUGGESTED_MAKES = 8;

const bestSellers = (makes: Make[]) =>
  makes
    .slice(0, SUGGESTED_MAKES)
    .flatMap(make => make.models.slice(0, 2).map(model => ({ make, model })));

function ModelStep({ onPick }: { onPick(car: Car): void }) {
  const { t } = useWords();
  const query = useMakes();
  const [text, setText] = useState('');
  const matches = useModelSearch(query.makes, text.trim());
  const found = text.trim() ? matches.cars : bestSellers(query.makes);
  const cars = found.filter(car => hasSpecs(car.model));
  return (
    <>
      <NameSearchField text={text} onChange={setText} />
      <Page>
        <Loaded query={query} skeleton={<Skeleton heights={[64, 64, 64]} />}>
          {() =>
            cars.length === 0 ? (
              <EmptyState
                icon="magnify"
                title={t(found.length > 0 ? 'catalogue.noSpecs' : 'common.noMatches')}
              />
            ) : (
              <RowGroup>
                {cars.map(car => (
                  <ModelRow
                    key={car.make.name + car.model.name}
                    {...car}
                    onPress={() => onPick(car)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      </Page>
    </>
  );
}

function Steps({ onPick }: { onPick(trim: Trim): void }) {
  const { t, format } = useWords();
  const [car, setCar] = useState<Car>();
  if (!car) return <ModelStep onPick={setCar} />;
  return (
    <Page>
      <SelectField
        hideLabel
        label={t('specs.modelName')}
        text={`${format.name(car.make)} ${format.name(car.model)}`}
        onPress={() => setCar(undefined)}
      />
      <GenerationTrims model={car.model} onPick={onPick} />
    </Page>
  );
}

/** Adds trims to the comparison without leaving it. */
export function TrimPicker({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const { add } = useCompare();
  return (
    <Sheet tall title={t('compare.trims.add')} onClose={onClose}>
      <Steps onPick={trim => add(trim).then(onClose)} />
    </Sheet>
  );
}
