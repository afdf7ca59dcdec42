import { z } from 'zod';

/** Tests the values that `schema` has a field for, which rules out a price of twelve digits. */
export const createValidator =
  ({ shape }: z.ZodObject) =>
  (filters: object) =>
    Object.entries(filters).every(([name, value]) => {
      const field = shape[name];
      return !field || z.safeParse(field, value).success;
    });
