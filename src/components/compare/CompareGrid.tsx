import { useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n/format';
import { space, themedStyles, type Color } from '../../theme';
import { Column, Tap, Text, ToggleMark } from '../ui';
import { Band, LabelCell, ValueCell } from './gridCells';
import {
  ColumnFoot,
  ColumnHead,
  VacantHead,
  type GridAction,
  type GridColumn,
} from './gridColumns';
import { useColumnWidths, useHeights } from './gridSizes';
import type { GridRow } from './rows';
import { WidestWords } from './WidestWords';

export interface GridProps {
  columns: GridColumn[];
  rows: GridRow[];
  /** Small print under the rows. */
  note?: string | false;
}

/**
 * Items side by side, under heads and beside labels that stay put. The labels and the note in view
 * are a copy laid over the table, which follows only its vertical offset: each platform reports a
 * mirrored sideways offset differently.
 */
export function CompareGrid({ columns, rows, note, add }: GridProps & { add: GridAction }) {
  const { t } = useWords();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom;
  const widths = useColumnWidths(Math.max(columns.length, 2));
  const [heights, measure] = useHeights();
  const [scrolled] = useState(() => new Animated.Value(0));
  const [differencesOnly, setDifferencesOnly] = useState(false);

  const alone = columns.length === 1;
  const shown = differencesOnly && !alone ? rows.filter(row => row.differs) : rows;
  const smallPrint = (color: Color) => (
    <Text variant="caption" color={color} style={[styles.below, { width: widths.screen }]}>
      {shown.length === 0 && differencesOnly ? t('compare.noDifferences') : note}
    </Text>
  );
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
    useNativeDriver: true,
  });

  return (
    <Column grow onLayout={widths.onLayout} style={{ marginBottom }}>
      <WidestWords
        columns={columns}
        rows={rows}
        onLabelLayout={widths.onLabelLayout}
        onValueLayout={widths.onValueLayout}
      />
      <ScrollView horizontal bounces={false} showsHorizontalScrollIndicator={false}>
        <View role="table" aria-label={t('compare.title')}>
          <View role="row" onLayout={measure('heads')} style={styles.heads}>
            <View role="cell" style={{ width: widths.label }} />
            {columns.map(column => (
              <ColumnHead key={column.id} column={column} width={widths.column} />
            ))}
            {alone && <VacantHead {...add} width={widths.column} />}
          </View>
          <Animated.ScrollView
            nestedScrollEnabled
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={onScroll}
            onLayout={measure('body')}
            style={styles.body}
          >
            {shown.map(row => (
              <Band key={row.label} role="row" row={row} onLayout={measure(row.label)}>
                <LabelCell row={row} width={widths.label} />
                {row.cells.map((cell, at) => (
                  <ValueCell key={columns[at]?.id} row={row} width={widths.column} {...cell} />
                ))}
              </Band>
            ))}
            {smallPrint('page')}
          </Animated.ScrollView>
          <View role="row" style={styles.feet}>
            <View role="cell" style={{ width: widths.label }} />
            {columns.map(column => (
              <ColumnFoot key={column.id} column={column} width={widths.column} />
            ))}
          </View>
        </View>
      </ScrollView>

      <View style={[styles.pinned, { width: widths.label }]}>
        <View style={[styles.topCorner, { height: heights.heads }]}>
          {!alone && (
            <Tap
              wide
              role="switch"
              aria-checked={differencesOnly}
              label={t('compare.differencesOnly')}
              onPress={() => setDifferencesOnly(!differencesOnly)}
              style={styles.differences}
            >
              <ToggleMark on={differencesOnly} />
              <Text variant="caption" weight="medium">
                {t('compare.differencesOnly')}
              </Text>
            </Tap>
          )}
        </View>
        <View aria-hidden style={[styles.labels, { height: heights.body, width: widths.screen }]}>
          <Animated.View style={{ transform: [{ translateY: Animated.multiply(scrolled, -1) }] }}>
            <View style={[styles.opaque, { width: widths.label }]}>
              {shown.map(row => (
                <Band key={row.label} row={row} style={{ height: heights[row.label] }}>
                  <LabelCell row={row} width={widths.label} />
                </Band>
              ))}
            </View>
            {smallPrint('muted')}
          </Animated.View>
        </View>
        <View style={styles.bottomCorner} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles(colors => {
  const edge = { borderColor: colors.border, backgroundColor: colors.page };
  return {
    heads: { ...edge, flexDirection: 'row', paddingEnd: space.sm, borderBottomWidth: 1 },
    body: { flex: 1 },
    below: { padding: space.md },
    feet: { ...edge, flexDirection: 'row', borderTopWidth: 1 },
    pinned: { position: 'absolute', top: 0, bottom: 0, start: 0, pointerEvents: 'box-none' },
    topCorner: { ...edge, justifyContent: 'center', borderBottomWidth: 1 },
    differences: { gap: space.xs, paddingStart: space.md },
    labels: { overflow: 'hidden', pointerEvents: 'none' },
    opaque: edge,
    bottomCorner: { ...edge, flex: 1, borderTopWidth: 1 },
  };
});
