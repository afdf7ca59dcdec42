import { accountEndpoints } from '@sikka/contract/accounts';
import { codeSent } from '../account';
import { api, calls } from './api';

export const signInCodesApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      ...calls(accountEndpoints.requestCode),
      onQueryStarted({ email }, { dispatch, queryFulfilled }) {
        // The caller reports a failure.
        queryFulfilled
          .then(() => dispatch(codeSent({ email, sentAt: Date.now() })))
          .catch(() => {});
      },
    }),
  }),
});
