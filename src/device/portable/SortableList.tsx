import type { ReactElement } from 'react';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import type { SortableListProps } from '../types';

function Row({ render }: { render(startDrag: () => void): ReactElement }) {
  return render(useReorderableDrag());
}

export function SortableList<Item>({
  items,
  keyOf,
  renderRow,
  onMove,
  header,
  footer,
  contentStyle,
}: SortableListProps<Item>) {
  return (
    <ReorderableList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <Row render={startDrag => renderRow(item, index, startDrag)} />
      )}
      onReorder={({ from, to }) => onMove(from, to)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentStyle}
    />
  );
}
