import { hash } from 'node:crypto';

/** The same name gives the same id on every start, so nothing is made twice. */
export const sampleId = (name: string): string =>
  hash('sha256', name).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
