import type { Make } from '@sikka/contract/catalogue';
import { matchNames } from '@sikka/contract/catalogueNames';
import { vin as vinSchema } from '@sikka/contract/vin';
import { useDeferredValue, useState } from 'react';
import { ModelRow } from '../../components/catalogue/ModelRow';
import { NameSearchField } from '../../components/catalogue/NameSearchField';
import { useModelSearch } from '../../components/catalogue/useModelSearch';
import { EmptyState, ListRow, Loaded, Page, RowGroup, Skeleton } from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';
import { MakeGrid } from '../catalogue/MakeGrid';
import { Monogram } from '../catalogue/Monogram';
import type { CarAnswers } from './answers';
import { VinMatches } from './VinMatches';

interface Props {
  onAnswer(answers: CarAnswers): void;
}

function NameMatches({ makes, text, onAnswer }: Props & { makes: Make[]; text: string }) {
  const { t, format } = useWords();
  const { cars, resolvedCar, isResolving } = useModelSearch(makes, text);
  const matchingMakes = matchNames(makes, text);
  if (cars.length + matchingMakes.length === 0) {
    if (isResolving) return <Skeleton heights={[64]} />;
    return (
      <EmptyState icon="magnify" title={t('common.noMatches')} text={t('valuation.noMatchHint')} />
    );
  }

  return (
    <RowGroup>
      {matchingMakes.map(make => (
        <ListRow
          key={make.name}
          leading={<Monogram name={make.name} />}
          label={format.name(make)}
          onPress={() => onAnswer({ makeName: make.name })}
        />
      ))}
      {cars.map(({ make, model }) => {
        const trimName = model === resolvedCar?.model && resolvedCar.variantName;
        return (
          <ModelRow
            key={`${make.name} ${model.name}`}
            make={make}
            model={model}
            onPress={() =>
              onAnswer({
                makeName: make.name,
                modelName: model.name,
                ...(trimName && { trimName }),
              })
            }
          />
        );
      })}
    </RowGroup>
  );
}

/** The makes, under a field that also takes a model or a VIN. */
export function MakeQuestion({ onAnswer }: Props) {
  const { t } = useWords();
  const makesQuery = useMakes();
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  const vin = vinSchema.safeParse(searchText).data;

  function renderOptions(makes: Make[]) {
    if (!searchText)
      return <MakeGrid makes={makes} onSelect={makeName => onAnswer({ makeName })} />;
    return (
      <Page>
        {vin ? (
          <VinMatches vin={vin} onAnswer={onAnswer} />
        ) : (
          <NameMatches makes={makes} text={searchText} onAnswer={onAnswer} />
        )}
      </Page>
    );
  }

  return (
    <>
      <NameSearchField label={t('valuation.searchCar')} text={text} onChange={setText} />
      <Loaded
        query={makesQuery}
        skeleton={<Skeleton inset columnCount={3} heights={[124, 124, 124, 124]} />}
      >
        {({ items }) => renderOptions(items)}
      </Loaded>
    </>
  );
}
