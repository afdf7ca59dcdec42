import { StyleSheet, View, type ViewProps } from 'react-native';
import { useWords } from '../../i18n/format';
import { LabelCell, ValueCell } from './gridCells';
import type { GridColumn } from './gridColumns';
import type { GridRow } from './rows';

interface Props {
  columns: GridColumn[];
  rows: GridRow[];
  onLabelLayout: ViewProps['onLayout'];
  onValueLayout: ViewProps['onLayout'];
}

const insertLineBreaks = (texts: string[]) => [...new Set(texts.join(' ').split(' '))].join('\n');

/** Invisible cells with one word on each line. A column that is as wide as they are breaks no word. */
export function WidestWords({ columns, rows, onLabelLayout, onValueLayout }: Props) {
  const { t } = useWords();
  const cells = rows.flatMap(row => row.cells);
  const labels = [t('compare.differencesOnly'), ...rows.map(row => row.label)];
  const values = [...columns.map(column => column.title), ...cells.map(cell => cell.text)];
  const bestValues = cells.filter(cell => cell.best).map(cell => cell.text);
  const row = { label: insertLineBreaks(labels), differs: true, cells: [] };
  return (
    <View aria-hidden style={styles.invisible}>
      <View onLayout={onLabelLayout}>
        <LabelCell row={row} />
      </View>
      <View onLayout={onValueLayout}>
        <ValueCell row={row} text={insertLineBreaks(values)} best={false} />
        <ValueCell row={row} text={insertLineBreaks(bestValues)} best />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'flex-start',
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
});
