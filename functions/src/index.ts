export { market } from './market/function';
