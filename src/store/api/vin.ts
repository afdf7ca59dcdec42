import { vinEndpoints } from '@sikka/contract/vin';
import { api, calls } from './api';

export const vinApi = api.injectEndpoints({
  endpoints: build => ({ vinSpecs: build.query(calls(vinEndpoints.decode)) }),
});
