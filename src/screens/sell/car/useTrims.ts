import { skipToken } from '@reduxjs/toolkit/query';
import type { Trim } from '@sikka/contract/catalogue';
import { modelYear } from '@sikka/contract/fields';
import type { VinSpecs } from '@sikka/contract/vin';
import { useState } from 'react';
import { useTrimsQuery } from '../../../store/api/catalogue';
import { setFields, useAdForm } from '../adForm';
import { resuggest } from './suggestions';

const FROM_TRIM = ['bodyType', 'fuel', 'transmission', 'engineL'] as const;

export type Trims = ReturnType<typeof useTrims>;

/** The catalogue's trims for the form's make, model and year. */
export function useTrims(vinSpecs: VinSpecs) {
  const form = useAdForm();
  const { makeName: make, modelName: model, year: typedYear, trimId } = form.watch();
  const year = modelYear.safeParse(typedYear).data;
  const car = make && model && year ? { make, model, year } : skipToken;
  const { currentData: trims = [] } = useTrimsQuery(car);

  // Its specs stay in the form when the year or the trim's name is typed over.
  const [lastTrim, setLastTrim] = useState<Trim>();
  const chosen = trims.find(({ id }) => id === trimId);
  if (chosen && chosen !== lastTrim) setLastTrim(chosen);

  /** Fills in what the VIN could not. With no trim, takes back what the last one filled in. */
  function setTrim(trim?: Trim) {
    const before = { ...lastTrim, ...vinSpecs };
    setFields(form, {
      ...resuggest(FROM_TRIM, form.getValues(), before, { ...trim, ...vinSpecs }),
      generationId: trim?.generation.id ?? null,
      trimId: trim?.id ?? null,
      trimName: trim?.name ?? null,
    });
    setLastTrim(trim);
  }

  return { year, trims, setTrim };
}
