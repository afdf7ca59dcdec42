// Runs in the page before the app. React reports each commit to this hook, in production too.

/** The fiber flag that React sets on a component whose function it called. */
const PERFORMED_WORK = 1;

/** For each render of a component, the DOM element that contains the component. */
globalThis.renderContainers = [];

function recordRenders(fiber, container) {
  // eslint-disable-next-line no-bitwise
  if (fiber.flags & PERFORMED_WORK) globalThis.renderContainers.push(container);
  // A subtree that React skipped is shared with the previous tree, and its flags are stale.
  if (fiber.child === fiber.alternate?.child) return;

  const childContainer = typeof fiber.type === 'string' ? fiber.stateNode : container;
  for (let child = fiber.child; child; child = child.sibling) recordRenders(child, childContainer);
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) => recordRenders(root.current, root.containerInfo),
};
