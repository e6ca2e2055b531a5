export { account, accountSweep } from './account/function';
export { billing, googlePlayRefunds } from './billing/function';
export { market } from './market/function';
export { social } from './social/function';
