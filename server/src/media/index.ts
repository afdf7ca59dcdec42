import { mediaEndpoints, uploadLimits } from '@sikka/contract/media';
import { MINUTE } from '@sikka/contract/time';
import { rmSync } from 'node:fs';
import { createEraser } from '../core/erasure';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { uploadsFolder, withUpload } from '../http/upload';
import { mediaFile, mediaFolder } from './files';
import type { MediaRow } from './mediaRow';

const UPLOAD_RATE = { limit: 1000, windowMs: 10 * MINUTE };

function getCacheControl({ purpose, isPublic }: MediaRow) {
  if (purpose === 'licence') return 'no-store';
  // Never in a shared cache, which would go on serving an ad that has been hidden.
  return `private, max-age=${isPublic ? 604_800 : 1800}`;
}

export function mediaFeature({ db, media, settings }: Context): Feature {
  // Whatever was arriving when the last run ended.
  rmSync(uploadsFolder(settings), { recursive: true, force: true });

  return {
    routes: [
      route(
        mediaEndpoints.upload,
        call => {
          const { purpose, kind } = call.query;
          const maxBytes = Math.max(...Object.values(uploadLimits[purpose]));
          return withUpload(settings, call, maxBytes, async file =>
            media.present(await media.store(call.user.id, purpose, file, kind)),
          );
        },
        UPLOAD_RATE,
      ),

      route(mediaEndpoints.download, ({ params, query, response }) => {
        const file = media.readable(params.key, query);
        const { key, kind, contentType, fileName } = file;
        const size = kind === 'photo' ? query.size : 'full';
        if (fileName) response.attachment(fileName);
        response.sendFile(mediaFile(key, size), {
          root: mediaFolder(settings.dataDir),
          headers: {
            'Content-Type': size === 'card' ? 'image/webp' : contentType,
            'Cache-Control': getCacheControl(file),
            'Cross-Origin-Resource-Policy': 'cross-origin',
          },
        });
      }),
    ],

    erasure: { eraseDeferredRows: createEraser(db, ['DELETE FROM media WHERE ownerId = :userId']) },
  };
}
