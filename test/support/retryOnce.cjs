/* eslint-env jest */
// An overloaded machine can make Chromium miss a click or a timeout. The first error is still logged.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
