import type { Trim } from '@sikka/contract/catalogue';
import { StyleSheet } from 'react-native';
import { CarOutline } from '../../components/catalogue/CarOutline';
import { GenerationTrims } from '../../components/catalogue/GenerationTrims';
import { hasSpecs } from '../../components/catalogue/searchModels';
import { CompareTray } from '../../components/compare/CompareTray';
import { Column, Header, Loaded, Page, RowGroup, Screen, Skeleton } from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { NoSpecs } from './NoSpecs';
import { OnSaleRow } from './OnSaleRow';

const GenerationCard = ({ trim }: { trim: Trim }) => (
  <RowGroup>
    <Column align="center" style={styles.stage}>
      <CarOutline car={trim} length={220} />
    </Column>
    <OnSaleRow generation={trim.generation} />
  </RowGroup>
);

export function ModelScreen({ route: { params }, navigation }: ScreenProps<'Model'>) {
  const { format } = useWords();
  const query = useMakes();
  const make = query.makes.find(({ name }) => name === params.make);
  const model = make?.models.find(({ name }) => name === params.model);
  const header = (
    <Header
      title={model ? format.name(model) : params.model}
      subtitle={make ? format.name(make) : params.make}
    />
  );
  return (
    <Screen header={header} footer={<CompareTray list="trims" />}>
      <Page>
        <Loaded query={query} skeleton={<Skeleton heights={[44, 180, 64, 64]} />}>
          {() =>
            model && hasSpecs(model) ? (
              <GenerationTrims
                key={model.makeName + model.name + params.generationId}
                initialGenerationId={params.generationId}
                model={model}
                Summary={GenerationCard}
                onPick={({ id }) => navigation.push('Trim', { id })}
              />
            ) : (
              <NoSpecs {...params} />
            )
          }
        </Loaded>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { paddingVertical: space.xl } });
