import { MINUTE } from '@sikka/contract/time';
import type { Core } from '../core/core';
import { readMakeTree, readMakeTreeInSteps, readRevision } from './makeTree';

/** Reloads the names after an import, and serves the previous ones until that has finished. */
export function createTreeLoader({ db, jobs }: Pick<Core, 'db' | 'jobs'>) {
  let tree = readMakeTree(db);
  let reloadSteps: ReturnType<typeof readMakeTreeInSteps> | undefined;
  let wasJustChecked = false;
  const isOutdated = () => tree.revision !== readRevision(db);

  const reload = jobs.schedule({
    name: 'reload the catalogue',
    intervalMs: MINUTE,
    runBatch() {
      if (!isOutdated()) return false;
      // Cleared during the step, so that the run after an error starts over.
      const steps = reloadSteps ?? readMakeTreeInSteps(db);
      reloadSteps = undefined;
      const step = steps.next();
      if (step.done) tree = step.value;
      else reloadSteps = steps;
      return true;
    },
  });

  const reloadIfOutdated = () => (isOutdated() ? reload() : Promise.resolve());

  /** An import runs in another process. One check for it serves all the rows of a reply. */
  function getTree() {
    if (!wasJustChecked) {
      wasJustChecked = true;
      queueMicrotask(() => (wasJustChecked = false));
      void reloadIfOutdated();
    }
    return tree;
  }

  return { getTree, reloadIfOutdated };
}
