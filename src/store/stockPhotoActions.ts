import { adEndpoints } from '@sikka/contract/ads';
import type { LocalFile } from '../device/types';
import type { RequestError } from '../services/requestError';
import { refreshAds } from './adEditActions';
import { api } from './api/api';
import { selectOnlineUserId } from './online';
import { selectNextAttachment, selectStockPhotos, stockPhotos } from './stockPhotos';
import type { Thunk } from './store';

export const queueStockPhotos =
  (adId: string, files: LocalFile[]): Thunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    const copies = await Promise.all(files.map(device.files.keep));
    dispatch(stockPhotos.queued(copies.map(kept => ({ adId, kept }))));
  };

export const attachNextPhotos =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    const attachment = selectNextAttachment(getState());
    if (!attachment || getState().stockPhotos.isPaused || !selectOnlineUserId(getState())) return;
    const { mediaKeys } = attachment;
    try {
      // Against an empty baseline, the server appends the keys that the ad lacks.
      await http.call(adEndpoints.update, { ...attachment, baseline: { mediaKeys: [] } });
    } catch (error) {
      dispatch(stockPhotos.attachFailed({ mediaKeys, error: error as RequestError }));
      return;
    }
    dispatch(stockPhotos.attached(mediaKeys));
    const isFinished = selectStockPhotos(getState()).every(photo => photo.error);
    dispatch(isFinished ? refreshAds() : api.util.invalidateTags(['DraftCheck']));
  };
