import { useState, type PropsWithChildren } from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../i18n/format';
import { space, themedStyles } from '../../theme';
import { Column, Tap, Text, ToggleMark } from '../ui';
import { Band, LabelCell, ValueCell } from './gridCells';
import {
  ColumnFoot,
  ColumnHead,
  VacantHead,
  type GridAction,
  type GridColumn,
} from './gridColumns';
import type { GridRow } from './rows';

const LABEL_WIDTH = 92;
const NARROWEST_COLUMN = 106;

export interface GridProps {
  columns: GridColumn[];
  rows: GridRow[];
  /** Small print under the rows. */
  note?: string | false;
}

/** Columns share the screen where they fit. Where they do not, the next one shows its edge. */
function useColumnWidths(count: number) {
  const window = useWindowDimensions();
  const [screen, onLayout] = useWidth(window.width);
  const textScale = Math.min(Math.max(window.fontScale, 1), 1.6);
  const label = LABEL_WIDTH * textScale;
  const room = screen - label - space.sm;
  const fitting = Math.max(Math.floor(room / (NARROWEST_COLUMN * textScale)), 1);
  const shared = room / (count <= fitting ? count : fitting + 0.35);
  return { screen, label, column: Math.max(shared, NARROWEST_COLUMN * textScale), onLayout };
}

function useHeights() {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const measure =
    (key: string) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setHeights(known => (layout.height > 0 ? { ...known, [key]: layout.height } : known));
  return [heights, measure] as const;
}

/**
 * Items side by side, under heads and beside labels that stay put. The labels in view are a copy
 * laid over the table, which follows only its vertical offset: each platform reports a mirrored
 * sideways offset differently.
 */
export function CompareGrid({
  columns,
  rows,
  note,
  add,
  children,
}: PropsWithChildren<GridProps & { add: GridAction }>) {
  const { t } = useWords();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom;
  const widths = useColumnWidths(Math.max(columns.length, 2));
  const [heights, measure] = useHeights();
  const [scrolled] = useState(() => new Animated.Value(0));
  const [differencesOnly, setDifferencesOnly] = useState(false);

  const alone = columns.length === 1;
  const shown = differencesOnly && !alone ? rows.filter(row => row.differs) : rows;
  const smallPrint = shown.length === 0 ? t('compare.noDifferences') : note;
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
    useNativeDriver: Platform.OS !== 'web',
  });

  return (
    <Column grow onLayout={widths.onLayout} style={{ marginBottom }}>
      <ScrollView horizontal bounces={false} showsHorizontalScrollIndicator={false}>
        <View role="table" aria-label={t('compare.title')}>
          <View role="row" onLayout={measure('heads')} style={styles.heads}>
            <View style={{ width: widths.label }} />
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
            <Column gap="md" style={[styles.below, { width: widths.screen }]}>
              {children}
              {!!smallPrint && (
                <Text variant="caption" color="muted">
                  {smallPrint}
                </Text>
              )}
            </Column>
          </Animated.ScrollView>
          <View style={[styles.feet, { paddingStart: widths.label }]}>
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
        <View aria-hidden style={[styles.labels, { height: heights.body }]}>
          <Animated.View
            style={[
              styles.opaque,
              { transform: [{ translateY: Animated.multiply(scrolled, -1) }] },
            ]}
          >
            {shown.map(row => (
              <Band key={row.label} row={row} style={{ height: heights[row.label] }}>
                <LabelCell row={row} width={widths.label} />
              </Band>
            ))}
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
