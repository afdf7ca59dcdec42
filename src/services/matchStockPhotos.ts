import {
  MAX_FILE_NAMES_PER_REQUEST,
  stockPublishingEndpoints,
  type StockCar,
} from '@sikka/contract/stockPublishing';
import { foldText } from '@sikka/contract/text';
import { sort } from 'd3-array';
import type { LocalFile } from '../device/types';
import type { Http } from './http';
import { sendInBatches } from './sendInBatches';

export interface PickedPhoto {
  file: LocalFile;
  car?: StockCar;
}

/** Orders "A7.jpg" before "A7 (2).jpg", and that before "A7-10.jpg". */
const getNaturalSortKey = ({ name }: LocalFile) =>
  foldText(name)
    .replace(/\.\w+$/, '')
    .replace(/\d+/g, digits => digits.padStart(20, '0'))
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Returns the files in natural order, each with the car that its name identifies. */
export async function matchStockPhotos(http: Http, files: LocalFile[]): Promise<PickedPhoto[]> {
  async function matchBatch(batch: LocalFile[]) {
    const fileNames = batch.map(file => file.name);
    const { adIds, cars } = await http.call(stockPublishingEndpoints.matchPhotos, { fileNames });
    return batch.map((file, index) => ({ file, car: cars.find(({ id }) => id === adIds[index]) }));
  }

  const sortedFiles = sort(files, getNaturalSortKey);
  return (await sendInBatches(sortedFiles, MAX_FILE_NAMES_PER_REQUEST, matchBatch)).flat();
}
