import { MINUTE } from '@sikka/contract/time';
import type { Context } from '../feature';
import type { AdRow } from './adRow';

const ADS_PER_STEP = 5;

interface Progress {
  catalogueRevision: number;
  nextNum: number;
}

/** Resolves every stored car ad again after a release or an import has changed the catalogue. */
export function scheduleAdResolution({ db, jobs, ads, catalogue }: Context) {
  const saveProgress = (progress: Progress) =>
    db.run(
      'UPDATE ad_resolution SET catalogueRevision = :catalogueRevision, nextNum = :nextNum',
      progress,
    );

  /** Starts over for a new revision. Ads created from then on are resolved when they are saved. */
  function loadProgress() {
    const stored = db.one<Progress>('SELECT * FROM ad_resolution');
    const catalogueRevision = catalogue.getRevision();
    if (stored.catalogueRevision === catalogueRevision) return stored;
    const nextNum = db.number('SELECT coalesce(max(num), 0) FROM ads');
    saveProgress({ catalogueRevision, nextNum });
    return { catalogueRevision, nextNum };
  }

  /** Returns whether more ads may remain. */
  function resolveNextAds() {
    const progress = loadProgress();
    if (progress.nextNum === 0) return false;
    const rows = db.all<AdRow>(
      `SELECT * FROM ads WHERE num <= ? ORDER BY num DESC LIMIT ${ADS_PER_STEP}`,
      progress.nextNum,
    );
    const cars = rows.filter(ad => ad.kind === 'car');
    if (!jobs.tryItem(() => ads.resolveAgain(cars))) {
      for (const car of cars) jobs.tryItem(() => ads.resolveAgain([car]));
    }
    saveProgress({ ...progress, nextNum: (rows.at(-1)?.num ?? 1) - 1 });
    return true;
  }

  jobs.schedule({
    name: 'resolve the stored ads',
    intervalMs: MINUTE,
    isLowPriority: true,
    runBatch: batch => batch.runSteps(resolveNextAds),
  });
}
