import { dispatchEvent, listNodes } from './fabric';

let textEventCount = 0;

/** The last match is on the top screen, because covered screens stay mounted. */
function findByLabel(label) {
  const node = listNodes().findLast(
    ({ props }) => (props.accessibilityLabel ?? props.placeholder) === label,
  );
  if (!node) throw new Error(`No view has the label "${label}"`);
  return node;
}

export function tapView(label) {
  const node = findByLabel(label);
  const touch = { identifier: 0, target: node.tag, pageX: 1, pageY: 1, timestamp: Date.now() };
  dispatchEvent(node, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
  setTimeout(() =>
    dispatchEvent(node, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] }),
  );
}

export const changeText = (label, text) =>
  dispatchEvent(findByLabel(label), 'topChange', { text, eventCount: ++textEventCount });
