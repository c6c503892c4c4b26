import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {DOMParser} from '@xmldom/xmldom';

export const ROOT = path.resolve(__dirname, '../..');
export const MAIN = 'android/app/src/main';

export function read(file: string) {
  return readFileSync(path.resolve(ROOT, file), 'utf8');
}

export function elements(file: string, tag: string) {
  const document = new DOMParser().parseFromString(read(file), 'text/xml');
  return Array.from(document.getElementsByTagName(tag));
}

/** The app's Kotlin, by path under `app/recado` without the extension. */
export const kotlin = Object.fromEntries(
  readdirSync(path.join(ROOT, MAIN, 'java/app/recado'), {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('.kt'))
    .map(file => [file.slice(0, -3), read(`${MAIN}/java/app/recado/${file}`)]),
);

/** The first group of every match. */
export function captures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
