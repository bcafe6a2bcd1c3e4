export { html, type Html } from './html.ts';
export { printablePage } from './printablePage.ts';
