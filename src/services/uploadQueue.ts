import type { Media } from '@sikka/contract/media';
import type { Files, KeptFile } from '../device/types';
import type { Http } from './http';
import type { RequestError } from './requestError';
import { createSignal } from './signal';
import { fitForUpload, uploadMedia } from './uploadMedia';

// Enough to shrink one photo while others travel.
const AT_ONCE = 3;

export interface UploadOutcome {
  keptId: string;
  media?: Media;
  error?: RequestError;
}

type Stage = 'compressing' | 'uploading';

interface Job {
  stop: AbortController;
  progress?: { stage: Stage; fraction: number };
}

/** Shrinks and uploads ads' photos and videos, a few at a time. */
export function createUploadQueue(parts: { http: Http; files: Files }) {
  const jobs = new Map<string, Job>();
  const progressed = createSignal();
  const ended = createSignal<UploadOutcome>();
  let queue: KeptFile[] = [];

  async function send(kept: KeptFile, job: Job) {
    const refuse = (code: string) => Promise.reject({ code, message: kept.name });
    const picked = await parts.files.reopen(kept).catch(() => refuse('unreadableMedia'));
    const trackStage = (stage: Stage) => (fraction: number) => {
      job.progress = { stage, fraction };
      progressed.emit();
    };
    const file = await fitForUpload(parts.files, picked, 'ad', trackStage('compressing'));
    const media = await uploadMedia(parts, file, 'ad', {
      signal: job.stop.signal,
      onProgress: trackStage('uploading'),
    });
    // The server goes by content, so a photo named .mp4 would come back as one more photo.
    return media.kind === kept.kind ? media : refuse('unsupportedMedia');
  }

  async function run(kept: KeptFile) {
    const { keptId } = kept;
    const job = { stop: new AbortController() };
    jobs.set(keptId, job);
    const outcome = await send(kept, job).then(
      media => ({ media }),
      (error: RequestError) => ({ error }),
    );
    jobs.delete(keptId);
    if (!job.stop.signal.aborted) {
      queue = queue.filter(file => file.keptId !== keptId);
      ended.emit({ keptId, ...outcome });
    }
    progressed.emit();
    advance();
  }

  function advance() {
    for (const kept of queue) if (jobs.size < AT_ONCE && !jobs.has(kept.keptId)) void run(kept);
  }

  return {
    /** Makes these files, in this order, all that is to be sent. Any other upload stops. */
    replace(files: KeptFile[]) {
      queue = files;
      for (const [keptId, job] of jobs) {
        if (!files.some(file => file.keptId === keptId)) job.stop.abort();
      }
      advance();
    },
    /** Undefined until a stage reports progress. */
    progressOf: (keptId: string) => jobs.get(keptId)?.progress,
    onProgress: progressed.listen,
    onEnd: ended.listen,
  };
}
