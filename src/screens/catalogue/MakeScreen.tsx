import type { Make } from '@sikka/contract/catalogue';
import { ModelRow } from '../../components/catalogue/ModelRow';
import { hasSpecs } from '../../components/catalogue/searchModels';
import { CompareTray } from '../../components/compare/CompareTray';
import {
  Chip,
  Header,
  Loaded,
  Page,
  Row,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { NoSpecs } from './NoSpecs';
import { useOpenModel } from './useOpenModel';

function Models({ make }: { make: Make }) {
  const { t, format } = useWords();
  const open = useOpenModel();
  const described = make.models.filter(hasSpecs);
  const others = make.models.filter(model => !hasSpecs(model));
  return (
    <>
      {described.length > 0 && (
        <RowGroup>
          {described.map(model => (
            <ModelRow key={model.name} model={model} onPress={() => open.specs(model)} />
          ))}
        </RowGroup>
      )}
      {others.length > 0 && (
        <Section title={t(described.length > 0 ? 'catalogue.otherModels' : 'catalogue.allModels')}>
          <Text variant="small" color="muted">
            {t('catalogue.adsOnly')}
          </Text>
          <Row wrap>
            {others.map(model => (
              <Chip
                key={model.name}
                label={format.name(model)}
                onPress={() => open.ads(make.name, model.name)}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}

export function MakeScreen({ route: { params } }: ScreenProps<'Make'>) {
  const { t, format } = useWords();
  const query = useMakes();
  const make = query.makes.find(({ name }) => name === params.make);
  const header = (
    <Header
      title={make ? format.name(make) : params.make}
      subtitle={make && t('catalogue.models', { count: make.models.length })}
    />
  );
  return (
    <Screen header={header} footer={<CompareTray list="trims" />}>
      <Page>
        <Loaded query={query} skeleton={<Skeleton heights={[64, 64, 64, 64]} />}>
          {() => (make ? <Models make={make} /> : <NoSpecs {...params} />)}
        </Loaded>
      </Page>
    </Screen>
  );
}
