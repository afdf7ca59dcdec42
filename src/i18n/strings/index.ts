export { account } from './account';
export { ad } from './ad';
export { auth } from './auth';
export { common } from './common';
export { specs } from './specs';
