import type { Make } from '@sikka/contract/catalogue';
import { matchNames } from '@sikka/contract/catalogueNames';
import { memo } from 'react';
import { ModelRow } from '../../components/catalogue/ModelRow';
import { useModelSearch } from '../../components/catalogue/useModelSearch';
import { EmptyState, ListRow, Page, RowGroup, Skeleton } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { Monogram } from './Monogram';
import { ResolvedCarSection } from './ResolvedCarSection';
import { useOpenModel } from './useOpenModel';

const MOST_MAKES = 3;

interface Props {
  makes: Make[];
  text: string;
  onText(text: string): void;
}

/** The makes and models that a search finds. */
export const Matches = memo(({ makes, text, onText }: Props) => {
  const { t, format } = useWords();
  const stack = useStack();
  const open = useOpenModel();
  const foundMakes = matchNames(makes, text).slice(0, MOST_MAKES);
  const { resolvedCar, cars, isResolving } = useModelSearch(makes, text);
  const isEmpty = foundMakes.length + cars.length === 0;
  if (isEmpty && isResolving) return <Skeleton inset heights={[64, 64]} />;

  return (
    <Page>
      {resolvedCar && <ResolvedCarSection car={resolvedCar} />}
      {isEmpty ? (
        <EmptyState
          icon="magnify"
          title={t('common.noMatches')}
          text={t('catalogue.noMatchIntro')}
          action={{ label: t('catalogue.allMakes'), onPress: () => onText('') }}
        />
      ) : (
        <RowGroup>
          {foundMakes.map(make => (
            <ListRow
              key={make.name}
              label={format.name(make)}
              detail={t('catalogue.models', { count: make.models.length })}
              leading={<Monogram name={make.name} />}
              onPress={() => stack.navigate('Make', { make: make.name })}
            />
          ))}
          {cars.map(car => (
            <ModelRow
              key={car.make.name + car.model.name}
              {...car}
              onPress={() => open.specs(car.model)}
            />
          ))}
        </RowGroup>
      )}
    </Page>
  );
});
