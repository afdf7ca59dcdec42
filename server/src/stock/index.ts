import { stockEndpoints, stockLimits } from '@sikka/contract/stock';
import { MINUTE } from '@sikka/contract/time';
import { readFile } from 'node:fs/promises';
import type { Context, Feature } from '../feature';
import { ignoreClientAbort } from '../http/ignoreClientAbort';
import { route } from '../http/route';
import { withUpload } from '../http/upload';
import { writeWorkbook } from '../sheets/writeWorkbook';
import { exportStock } from './exportStock';
import { importRows } from './importRows';
import { IS_UNSOLD_CAR } from './ownCars';
import { createPreviewQueue } from './previewQueue';
import { previewSheet } from './previewSheet';

const PREVIEW_RATE = { limit: 300, windowMs: 10 * MINUTE };
const EXPORT_RATE = { limit: 10, windowMs: MINUTE };

export function stockFeature(context: Context): Feature {
  const { db, settings } = context;
  const enqueuePreview = createPreviewQueue();

  return {
    routes: [
      route(
        stockEndpoints.preview,
        call =>
          withUpload(settings, call, stockLimits.fileBytes, file =>
            enqueuePreview(call.user.id, call.response, async () =>
              previewSheet(context, call.user.id, await readFile(file.path), call.query),
            ),
          ),
        PREVIEW_RATE,
      ),

      route(stockEndpoints.import, async ({ user, body }) => ({
        rows: await importRows(context, user.id, body.rows),
      })),

      route(stockEndpoints.drafts, ({ user, query }) => ({
        ids: db.column<string>(
          `SELECT id FROM ads
           WHERE sellerId = :sellerId AND status = 'draft' AND kind = 'car'
             AND num >= coalesce((SELECT num FROM ads WHERE id = :fromId AND sellerId = :sellerId), 0)
           ORDER BY num LIMIT ${stockLimits.rows}`,
          { sellerId: user.id, fromId: query.fromId ?? null },
        ),
      })),

      route(stockEndpoints.count, ({ user }) => ({
        carCount: db.number(
          `SELECT count(*) FROM ads WHERE sellerId = ? AND ${IS_UNSOLD_CAR}`,
          user.id,
        ),
      })),

      route(
        stockEndpoints.export,
        async ({ user, query, response }) => {
          response.set('Cache-Control', 'no-store').attachment('sikka-stock.xlsx');
          await writeWorkbook(exportStock(db, user.id, query.language), response).catch(
            ignoreClientAbort,
          );
        },
        EXPORT_RATE,
      ),
    ],
  };
}
