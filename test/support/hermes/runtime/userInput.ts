import { dispatchEvent, listNodes } from './fabric';

let textEventCount = 0;

/** The last match is on the top screen, because covered screens stay mounted. */
export function findTagByLabel(label) {
  const node = listNodes().findLast(
    ({ props }) => (props.accessibilityLabel ?? props.placeholder) === label,
  );
  if (!node) throw new Error(`No view has the label "${label}"`);
  return node.tag;
}

export function tapView(tag) {
  const touch = { identifier: 0, target: tag, pageX: 1, pageY: 1, timestamp: Date.now() };
  dispatchEvent(tag, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
  setTimeout(() =>
    dispatchEvent(tag, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] }),
  );
}

export const changeText = (tag, text) =>
  dispatchEvent(tag, 'topChange', { text, eventCount: ++textEventCount });
