import { skipToken } from '@reduxjs/toolkit/query';
import type { Trim } from '@sikka/contract/catalogue';
import { modelYear } from '@sikka/contract/fields';
import { vin as vinRule } from '@sikka/contract/vin';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useMakes } from '../../../hooks/useMakes';
import { useTrimsQuery } from '../../../store/api/catalogue';
import { setFields, type AdForm } from '../adForm';
import {
  applyLookup,
  applyYear,
  getFormChanges,
  selectModel,
  selectTrim,
  type AutofillState,
  type ModelNames,
} from './autofill';
import { EMPTY_LOOKUP, useVinLookup } from './useVinLookup';

export type Autofill = ReturnType<typeof useAutofill>;

/** Fills the form in from the VIN, the model and the trim, on every step. Nothing waits for it. */
export function useAutofill(form: AdForm) {
  const values = useWatch({ control: form.control });
  const { makeName: make, modelName: model, trimId } = values;
  const vin = vinRule.safeParse(values.vin).data;
  const year = modelYear.safeParse(values.year).data;

  const { makes } = useMakes();
  const { lookup = EMPTY_LOOKUP, status } = useVinLookup(vin) ?? {};
  const car = make && model && year ? { make, model, year } : skipToken;
  const { currentData: trims = [] } = useTrimsQuery(car);

  // The VIN that an ad was opened with is decoded only to learn which values are the seller's own.
  const [openedVin, setOpenedVin] = useState(make ? vin : undefined);
  if (openedVin && vin && vin !== openedVin) setOpenedVin(undefined);

  const sources = useRef<Omit<AutofillState, 'values'>>({ lookup: EMPTY_LOOKUP });
  const updateForm = useCallback(
    (getNextState: (state: AutofillState) => AutofillState) => {
      const previous = { ...sources.current, values: form.getValues() };
      const next = getNextState(previous);
      if (next === previous) return;
      sources.current = next;
      setFields(form, getFormChanges(makes, previous, next));
    },
    [form, makes],
  );

  // A saved ad names its trim by id, and the trim's specs arrive later.
  const savedTrim = trims.find(({ id }) => id === trimId);
  useEffect(() => {
    if (savedTrim) sources.current.trim = savedTrim;
  }, [savedTrim]);

  const isLookupSettled = !!status && status !== 'pending';
  useEffect(() => {
    if (!isLookupSettled || lookup === sources.current.lookup) return;
    if (openedVin) sources.current.lookup = lookup;
    else updateForm(state => applyLookup(state, lookup));
  }, [isLookupSettled, lookup, openedVin, updateForm]);

  useEffect(() => updateForm(applyYear), [year, updateForm]);

  return {
    vin,
    year,
    lookup,
    /** Undefined without a VIN, and for the VIN that the ad was opened with. */
    lookupStatus: openedVin ? undefined : status,
    trims,
    selectModel: (names: ModelNames) => updateForm(state => selectModel(state, names)),
    selectTrim: (trim?: Trim) => updateForm(state => selectTrim(state, trim)),
  };
}
