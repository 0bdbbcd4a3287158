export { HiddenNotice } from './hidden-notice';
