export { CodeEntry } from './code-entry';
