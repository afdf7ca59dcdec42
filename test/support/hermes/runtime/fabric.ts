// A stand-in for the native renderer. It keeps the view tree, but computes no layout.

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** About the height of an ad's card, so that a list mounts a realistic number of rows. */
const DEFAULT_HEIGHT = 280;

const nodesByTag = new Map();
const nodesAwaitingLayout = [];
let rootNodes = [];
let eventHandler;

function getSize({ props: { width, height, flex, flexGrow } }) {
  const defaultHeight = flex || flexGrow ? WINDOW.height : DEFAULT_HEIGHT;
  return [
    typeof width === 'number' ? width : WINDOW.width,
    typeof height === 'number' ? height : defaultHeight,
  ];
}

export const dispatchEvent = (tag, type, payload) =>
  eventHandler(nodesByTag.get(tag).instanceHandle, type, { target: tag, ...payload });

function dispatchLayoutEvents() {
  nodesAwaitingLayout.splice(0).forEach(node => {
    const [width, height] = getSize(node);
    dispatchEvent(node.tag, 'topLayout', { layout: { x: 0, y: 0, width, height } });
  });
}

export const listNodes = (nodes = rootNodes) =>
  nodes.flatMap(node => [node, ...listNodes(node.children)]);

const cloneNode = ({ tag, instanceHandle, props }, children, changedProps) => ({
  tag,
  instanceHandle,
  props: changedProps ? Object.assign({}, props, changedProps) : props,
  children,
});

globalThis.nativeFabricUIManager = {
  createNode(tag, _viewName, _rootTag, props, instanceHandle) {
    const node = { tag, instanceHandle, props: props ?? {}, children: [] };
    nodesByTag.set(tag, node);
    if (node.props.onLayout) nodesAwaitingLayout.push(node);
    return node;
  },
  cloneNodeWithNewChildren: node => cloneNode(node, []),
  cloneNodeWithNewProps: (node, props) => cloneNode(node, node.children, props),
  cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, [], props),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (childSet, child) => childSet.push(child),
  completeRoot(_rootTag, childSet) {
    rootNodes = childSet;
    setTimeout(dispatchLayoutEvents);
  },
  registerEventHandler(handler) {
    eventHandler = handler;
  },
  measure: (node, callback) => callback(0, 0, ...getSize(node), 0, 0),
  measureInWindow: (node, callback) => callback(0, 0, ...getSize(node)),
  measureLayout: (node, _ancestor, _onFail, callback) => callback(0, 0, ...getSize(node)),
  findShadowNodeByTag_DEPRECATED: tag => nodesByTag.get(tag),
  configureNextLayoutAnimation() {},
  dispatchCommand() {},
  sendAccessibilityEvent() {},
  setIsJSResponder() {},
  setNativeProps() {},
  unstable_DiscreteEventPriority: 1,
  unstable_getCurrentEventPriority: () => 0,
};
