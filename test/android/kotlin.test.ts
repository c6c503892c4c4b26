import path from 'node:path';

import {BACKGROUND_PERMISSIONS, FEATURE_PERMISSIONS} from '@recado/lib/ports';

import {captures, kotlin} from './project';

const packageOf = file => path.join('app/recado', path.dirname(file)).replaceAll('/', '.');

test('each file declares the package of its folder', () => {
  const misplaced = Object.keys(kotlin).filter(
    file => !kotlin[file].startsWith(`package ${packageOf(file)}\n`),
  );

  expect(misplaced).toEqual([]);
});

test('whatever is imported from the app is declared in it', () => {
  const generated = /^app\.recado\.(R|BuildConfig|specs\.\w+)$/;
  const topLevel = /^(?:enum class|class|object|fun|val) (?:\w+\.)?(\w+)/gm;
  const declared = Object.entries(kotlin).flatMap(([file, source]) =>
    captures(source, topLevel).map(name => `${packageOf(file)}.${name}`),
  );
  const unresolved = Object.values(kotlin)
    .flatMap(source => captures(source, /^import (app\.recado\..+)/gm))
    .filter(name => !generated.test(name) && !declared.includes(name));

  expect(unresolved).toEqual([]);
});

test('Kotlin has a status for each permission name', () => {
  const [branches] = captures(kotlin['permissions/Grants'], /fun Context\.grantOf(.+?)else ->/gs);

  expect(captures(branches, /"(\w+)"/g).sort()).toEqual(
    [...FEATURE_PERMISSIONS, ...BACKGROUND_PERMISSIONS].sort(),
  );
});
