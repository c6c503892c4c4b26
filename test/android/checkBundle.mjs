// Reads the Android bundle's source map, and fails if the wrong code is in it.
import assert from 'node:assert/strict';
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

const NOT_FOR_PHONES = /^(dev|test|node_modules\/(react-dom|react-native-web))\//;

const map = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const bundled = map.sources.map(source => path.relative('.', source));

const strays = bundled.filter(file => NOT_FOR_PHONES.test(file));
assert.ok(strays.length === 0, `The bundle holds ${strays.join(', ')}`);

const nativeFiles = readdirSync('src/native', {recursive: true})
  .filter(file => file.endsWith('.ts'))
  .map(file => `src/native/${file}`);
const missing = ['App.tsx', ...nativeFiles].filter(file => !bundled.includes(file));
assert.ok(missing.length === 0, `The bundle lacks ${missing.join(', ')}`);
