import { en } from './en';

/** Another language is another object of this type. */
export type Catalogue = typeof en;

export const words: Catalogue = en;
