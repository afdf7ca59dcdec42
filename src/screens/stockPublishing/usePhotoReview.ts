import { limits } from '@sikka/contract/limits';
import type { StockCar } from '@sikka/contract/stockPublishing';
import { rollup } from 'd3-array';
import { useState } from 'react';
import type { LocalFile } from '../../device/types';
import { useAppStore } from '../../hooks/store';
import type { PickedPhoto } from '../../services/matchStockPhotos';
import { selectStockPhotos } from '../../store/stockPhotos';

function groupByCar(photos: PickedPhoto[]) {
  const groupsById = new Map<string, { car: StockCar; files: LocalFile[] }>();
  for (const { car, file } of photos) {
    if (!car) continue;
    groupsById.set(car.id, { car, files: [...(groupsById.get(car.id)?.files ?? []), file] });
  }
  return [...groupsById.values()];
}

export type PhotoReview = ReturnType<typeof usePhotoReview>;

export function usePhotoReview(pickedPhotos: PickedPhoto[]) {
  const store = useAppStore();
  const [photos, setPhotos] = useState(pickedPhotos);
  const [inclusionByAd, setInclusionByAd] = useState<Record<string, boolean>>({});
  // Read once, like each car's `photoCount`, so that their sum holds as uploads finish.
  const [queuedCountsByAd] = useState(() =>
    rollup(
      selectStockPhotos(store.getState()),
      queued => queued.length,
      photo => photo.adId,
    ),
  );

  const carGroups = groupByCar(photos).map(({ car, files }) => {
    const existingCount = car.photoCount + (queuedCountsByAd.get(car.id) ?? 0);
    const acceptedFiles = files.slice(0, Math.max(0, limits.photosPerAd - existingCount));
    return {
      car,
      files: acceptedFiles,
      existingCount,
      excessCount: files.length - acceptedFiles.length,
      // Picking the same directory every week must not duplicate photos.
      isIncluded: inclusionByAd[car.id] ?? existingCount === 0,
    };
  });

  const setIncluded = (adId: string, isIncluded: boolean) =>
    setInclusionByAd({ ...inclusionByAd, [adId]: isIncluded });

  function assignFiles(files: LocalFile[], car: StockCar) {
    setPhotos(photos.map(photo => (files.includes(photo.file) ? { ...photo, car } : photo)));
    setIncluded(car.id, true);
  }

  return {
    carGroups,
    unmatchedFiles: photos.flatMap(({ car, file }) => (car ? [] : file)),
    setIncluded,
    assignFiles,
  };
}
