import { adsOf, type Trim } from '@sikka/contract/catalogue';
import { StyleSheet } from 'react-native';
import { EquipmentList } from '../../components/catalogue/EquipmentList';
import { useTrimWords } from '../../components/catalogue/useTrimWords';
import { useCompare } from '../../components/compare/useCompare';
import {
  Button,
  Column,
  FactGrid,
  Footer,
  Header,
  Loaded,
  Notice,
  Page,
  Row,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack, type ScreenProps } from '../../navigation/routes';
import { useTrimQuery } from '../../store/api/catalogue';
import { space } from '../../theme';
import { Dimensions } from './Dimensions';
import { OnSaleRow } from './OnSaleRow';

function Equipment({ trim }: { trim: Trim }) {
  const { t } = useWords();
  if (trim.equipment.length === 0)
    return (
      <Text variant="small" color="muted">
        {t('catalogue.noEquipment')}
      </Text>
    );
  return <EquipmentList keys={trim.equipment} />;
}

function Specs({ trim }: { trim: Trim }) {
  const { t, format } = useWords();
  const words = useTrimWords();
  return (
    <>
      <Column gap="md">
        <Text variant="display" role="heading">
          {words.name(trim)}
        </Text>
        <Dimensions trim={trim} />
        <RowGroup>
          <OnSaleRow generation={trim.generation} />
        </RowGroup>
      </Column>
      <Section title={t('catalogue.performance')}>
        <FactGrid
          facts={[
            ...words.facts(trim, [
              'powerHp',
              'accel0to100s',
              'engineL',
              'cylinders',
              'batteryKwh',
              'rangeKm',
              'torqueNm',
              'kerbWeightKg',
            ]),
            {
              icon: 'gas-station-outline',
              label: t('specs.fuel'),
              value: format.label('fuel', trim.fuel),
            },
            {
              icon: 'car-shift-pattern',
              label: t('specs.transmission'),
              value: format.label('transmission', trim.transmission),
            },
            {
              icon: 'car-traction-control',
              label: t('specs.drive'),
              value: format.label('drive', trim.drive),
            },
            ...words.facts(trim, ['seats']),
          ]}
        />
      </Section>
      <Section title={t('catalogue.equipment')}>
        <Equipment trim={trim} />
      </Section>
      <Notice tone="neutral" text={`${words.formatCaveat([trim])} ${t('catalogue.dashNote')}`} />
    </>
  );
}

function Actions({ trim }: { trim: Trim }) {
  const { t } = useWords();
  const stack = useStack();
  const { add } = useCompare();
  // A full comparison opens too, since that is where room is made.
  const compare = () =>
    add(trim).then(() => stack.navigate('CompareModels', undefined, { pop: true }));
  return (
    <Footer>
      <Row wrap>
        <Button
          look="tinted"
          label={t('catalogue.compareModels')}
          onPress={compare}
          style={styles.action}
        />
        <Button
          label={t('catalogue.viewAds')}
          onPress={() => stack.push('Results', { search: adsOf(trim.generation) })}
          style={styles.action}
        />
      </Row>
    </Footer>
  );
}

export function TrimScreen({ route: { params } }: ScreenProps<'Trim'>) {
  const words = useTrimWords();
  const query = useTrimQuery({ id: params.id });
  const trim = query.currentData;
  return (
    <Screen
      header={
        <Header
          title={trim && words.car(trim)}
          subtitle={trim && words.generation(trim.generation)}
        />
      }
      footer={trim && <Actions trim={trim} />}
    >
      <Page>
        <Loaded query={query} skeleton={<Skeleton heights={[34, 360, 64, 160]} />}>
          {loaded => <Specs trim={loaded} />}
        </Loaded>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
