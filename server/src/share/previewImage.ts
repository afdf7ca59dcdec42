import { MB } from '@sikka/contract/limits';
import { palettes } from '@sikka/contract/palettes';
import type { DrawnPlate } from '@sikka/contract/plateDrawing';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { AdRow } from '../ads/adRow';
import { getMediaPath } from '../media/files';
import { renderPlateSvg } from './plateSvg';

/** The size that messengers recommend for a large Open Graph preview. */
export const PREVIEW_SIZE = { width: 1200, height: 630 };

const PLATE_MARGIN = 90;
const CACHE_BYTES = 16 * MB;

function renderPlatePreview(plate: DrawnPlate) {
  const background = palettes.light.quiet;
  return sharp(Buffer.from(renderPlateSvg(plate)))
    .resize(PREVIEW_SIZE.width - 2 * PLATE_MARGIN, PREVIEW_SIZE.height, {
      fit: 'contain',
      background,
    })
    .extend({ left: PLATE_MARGIN, right: PLATE_MARGIN, background })
    .flatten({ background })
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Messengers skip large files and some skip WebP, so neither stored size of a photo is suitable. */
const renderPhotoPreview = (photoPath: string) =>
  sharp(photoPath).resize(PREVIEW_SIZE).jpeg({ quality: 75 }).toBuffer();

/** Returns a function that gives the JPEG preview of a published ad. */
export function createPreviewRenderer(dataDir: string) {
  const cache = new LRUCache<string, Buffer, AdRow>({
    maxSize: CACHE_BYTES,
    sizeCalculation: image => image.byteLength,
    // By default, evicting an entry that is still rendering rejects the request that awaits it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleImage, { context: ad }) =>
      ad.kind === 'car' && ad.coverKey
        ? renderPhotoPreview(getMediaPath(dataDir, ad.coverKey, 'full'))
        : renderPlatePreview(ad),
  });

  return (ad: AdRow) => {
    const cacheKey = [ad.coverKey, ad.emirate, ad.plateType, ad.code, ad.number].join();
    return cache.forceFetch(cacheKey, { context: ad });
  };
}
