import type { AdKind } from '@sikka/contract/adFields';
import { carSpecs } from '@sikka/contract/specs';
import { SpecsStep } from '../car/SpecsStep';
import { VinStep } from '../car/VinStep';
import { PhotosStep } from '../media/PhotosStep';
import { PlateStep } from '../plate/PlateStep';
import { PreviewStep } from '../PreviewStep';
import { PriceStep } from '../PriceStep';
import type { Step, StepName } from './step';

const questions: Record<AdKind, Step[]> = {
  car: [
    { name: 'vin', fields: ['vin'], Content: VinStep },
    {
      name: 'specs',
      fields: ['makeName', 'modelName', 'year', 'trimName', ...carSpecs.map(({ name }) => name)],
      Content: SpecsStep,
    },
    { name: 'photos', fields: [], Content: PhotosStep },
    {
      name: 'price',
      fields: ['mileageKm', 'priceAed', 'minOfferAed', 'city', 'description', 'stockNumber'],
      Content: PriceStep,
    },
  ],
  plate: [
    { name: 'plate', fields: ['emirate', 'plateType', 'code', 'number'], Content: PlateStep },
    { name: 'price', fields: ['priceAed', 'minOfferAed', 'description'], Content: PriceStep },
  ],
};

const preview: Step = { name: 'preview', fields: [], Content: PreviewStep };

const SOLD_AD_STEPS: StepName[] = ['photos', 'price'];

export function getSteps(kind: AdKind, options: { withPreview: boolean; isSold: boolean }) {
  if (options.isSold) return questions[kind].filter(({ name }) => SOLD_AD_STEPS.includes(name));
  // A plate is drawn at every step, so only a car's draft ends with a preview.
  return kind === 'car' && options.withPreview ? [...questions.car, preview] : questions[kind];
}

/** The index of the first step that is not done, or -1. */
export const firstAtFault = (steps: Step[], problems: object, photosAtFault: boolean) =>
  steps.findIndex(({ name, fields }) =>
    name === 'photos' ? photosAtFault : fields.some(field => field in problems),
  );
