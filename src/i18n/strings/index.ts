export { account } from './account';
export { ad } from './ad';
export { auth } from './auth';
export { chat } from './chat';
export { common } from './common';
export { home } from './home';
export { search } from './search';
export { specs } from './specs';
