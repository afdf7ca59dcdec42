import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Make } from '@sikka/contract/catalogue';
import { useDebounced } from '../../hooks/useDebounced';
import { catalogueApi } from '../../store/api/catalogue';
import { searchModels } from './searchModels';

const TYPING_PAUSE_MS = 150;

/** The model that the server resolves `text` to, then those that complete it, which work offline. */
export function useModelSearch(makes: Make[], text: string) {
  const q = useDebounced(text, TYPING_PAUSE_MS);
  const { data, isError, isFetching } = catalogueApi.useResolveQuery(q ? { q } : skipToken);
  // The previous reply stays while the next one loads, so that the list does not flicker.
  const resolved = isError || !q ? undefined : data;
  const make = makes.find(({ name }) => name === resolved?.makeName);
  const model = make?.models.find(({ name }) => name === resolved?.modelName);
  const completions = searchModels(makes, text).filter(car => car.model !== model);
  const resolvedCar = resolved && make && model && { ...resolved, make, model };
  return {
    resolvedCar,
    cars: resolvedCar
      ? [{ make: resolvedCar.make, model: resolvedCar.model }, ...completions]
      : completions,
    isResolving: isFetching || q !== text,
  };
}

export type ResolvedCar = NonNullable<ReturnType<typeof useModelSearch>['resolvedCar']>;
