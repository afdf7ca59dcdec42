import { accountEndpoints } from '@sikka/contract/accounts';
import { api, calls } from './api';

export const signInCodesApi = api.injectEndpoints({
  endpoints: build => ({ requestCode: build.mutation(calls(accountEndpoints.requestCode)) }),
});
