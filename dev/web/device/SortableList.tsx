import { SortableList as DraggableList } from '../../../src/device/portable/SortableList';
import type { SortableListProps } from '../../../src/device/types';

// Unless told otherwise, a browser takes a moving finger for scrolling and cancels the drag.
let fingerHoldsRow = false;
addEventListener('touchstart', () => (fingerHoldsRow = false), { capture: true });
addEventListener(
  'touchmove',
  event => fingerHoldsRow && event.cancelable && event.preventDefault(),
  { capture: true, passive: false },
);

export function SortableList<Item>({ renderRow, ...props }: SortableListProps<Item>) {
  return (
    <DraggableList
      {...props}
      renderRow={(item, index, startDrag) =>
        renderRow(item, index, () => {
          fingerHoldsRow = true;
          startDrag();
        })
      }
    />
  );
}
