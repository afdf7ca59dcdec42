import { adsOf, type Trim } from '@sikka/contract/catalogue';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CarOutline } from '../../components/catalogue/CarOutline';
import { useTrimWords } from '../../components/catalogue/useTrimWords';
import type { GridColumn } from '../../components/compare/gridColumns';
import { rowsOf } from '../../components/compare/rows';
import { useAppSelector } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { useComparedTrimsQuery } from '../../store/api/compare';
import { space } from '../../theme';
import { Comparison } from './Comparison';
import { TrimPicker } from './TrimPicker';
import { useTrimRules } from './useTrimRules';

const LONGEST_OUTLINE = 86;

export function CompareModelsScreen() {
  const { t } = useWords();
  const words = useTrimWords();
  const stack = useStack();
  const rules = useTrimRules().all;
  const [picking, setPicking] = useState(false);
  const saved = useAppSelector(state => state.compare.trims);
  const latest = useComparedTrimsQuery(saved.map(trim => trim.id));

  const trims = saved.map(trim => latest.data?.[trim.id] ?? trim);
  // The outlines share one scale, so that the larger car looks it.
  const longestMm = Math.max(...trims.map(trim => trim.lengthMm ?? 1));

  const columnOf = (trim: Trim): GridColumn => ({
    id: trim.id,
    title: words.car(trim),
    subtitle: words.name(trim),
    picture: (
      <View style={styles.ground}>
        <CarOutline
          car={trim}
          length={(LONGEST_OUTLINE * (trim.lengthMm ?? longestMm)) / longestMm}
        />
      </View>
    ),
    onOpen: () => stack.push('Trim', { id: trim.id }),
    action: {
      label: t('catalogue.viewAds'),
      onPress: () => stack.push('Results', { search: adsOf(trim.generation) }),
    },
  });

  return (
    <>
      <Comparison
        kind="trim"
        latest={latest}
        columns={trims.map(columnOf)}
        rows={rowsOf(trims, rules)}
        note={`${words.formatCaveat(trims)} ${t('catalogue.dashNote')}`}
        onAdd={() => setPicking(true)}
      />
      {picking && <TrimPicker onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ ground: { marginTop: 'auto', marginBottom: space.sm } });
