import { skipToken } from '@reduxjs/toolkit/query';
import { vin as vinRule, type VinSpecs } from '@sikka/contract/vin';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { vinApi } from '../../../store/api/vin';
import { setFields, type AdForm } from '../adForm';
import { changesFromVin, hasGaps } from './suggestions';

const NOTHING: VinSpecs = {};

export interface VinLookup {
  specs: VinSpecs;
  /** Unset where there is no VIN, or the ad was opened with its specs in place. */
  outcome?: 'pending' | 'partial' | 'complete';
}

/** Decodes the VIN as soon as it is whole, and fills the form in. Nothing waits for it. */
export function useVinLookup(form: AdForm): VinLookup {
  const vin = vinRule.safeParse(useWatch({ control: form.control, name: 'vin' })).data;
  const query = vinApi.useVinSpecsQuery(vin ? { vin } : skipToken);
  const specs = query.currentData ?? (query.isError ? NOTHING : undefined);
  const suggested = useRef(NOTHING);
  // The VIN that an ad was opened with is decoded only to learn which values were the seller's own.
  const [settledVin, setSettledVin] = useState(form.getValues('makeName') ? vin : undefined);
  if (settledVin && vin && vin !== settledVin) setSettledVin(undefined);

  useEffect(() => {
    if (!specs) return;
    if (!settledVin) setFields(form, changesFromVin(form.getValues(), suggested.current, specs));
    suggested.current = specs;
  }, [form, specs, settledVin]);

  if (!vin || settledVin) return { specs: specs ?? NOTHING };
  if (!specs) return { specs: NOTHING, outcome: 'pending' };
  return { specs, outcome: hasGaps(specs) ? 'partial' : 'complete' };
}
