import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {codegenConfig} from '../../package.json';
import {ROOT, kotlin, read} from './project';

const {jsSrcsDir, android} = codegenConfig;
const MODULES = readdirSync(path.join(ROOT, jsSrcsDir)).map(file =>
  file.replace(/^Native|\.ts$/g, ''),
);
const PRIMITIVES = {boolean: 'Boolean', double: 'Double', void: 'Unit'};

let output;

function run(script, ...args) {
  execFileSync(process.execPath, [`node_modules/${script}`, ...args], {cwd: ROOT});
}

beforeAll(() => {
  output = mkdtempSync(path.join(tmpdir(), 'recado-codegen-'));
  const schema = path.join(output, 'schema.json');
  run('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', schema, jsSrcsDir);
  run(
    'react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schema}`,
    `--outputDir=${output}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${android.javaPackageName}`,
  );
}, 60_000);

afterAll(() => rmSync(output, {recursive: true}));

/** Reads a Java declaration such as `@Nullable String name` as Kotlin would. */
function declared(java) {
  const [, nullable, type, name] = java.match(/(@Nullable )?(\w+) (\w+)$/);
  return {name, type: (PRIMITIVES[type] ?? type) + (nullable ? '?' : '')};
}

function split(parameters) {
  return parameters.split(',').map(parameter => parameter.trim()).filter(Boolean);
}

function abstractMethods(java) {
  return [...java.matchAll(/public abstract (.+)\((.*)\);/g)].map(([, head, parameters]) => {
    const method = declared(head);
    const list = split(parameters).map(declared).map(({name, type}) => `${name}: ${type}`);
    return `${method.name}(${list.join(', ')}): ${method.type}`;
  });
}

function overrides(source) {
  const pattern = /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))? ([={])/g;
  return [...source.matchAll(pattern)].map(([, name, parameters, type, body]) => {
    const returned = type ?? (body === '{' ? 'Unit' : 'an inferred type');
    return `${name}(${split(parameters).join(', ')}): ${returned}`;
  });
}

describe.each(MODULES)('the %s module', name => {
  const spec = `Native${name}Spec`;

  test('overrides each generated method with the same signature', () => {
    const folder = android.javaPackageName.replaceAll('.', '/');
    const expected = abstractMethods(read(`${output}/java/${folder}/${spec}.java`));
    const source = Object.values(kotlin).find(text => text.includes(`class ${name}Module(`));

    expect(expected).not.toEqual([]);
    expect(source).toContain(`import ${android.javaPackageName}.${spec}\n`);
    expect(source).toContain(`: ${spec}(context)`);
    expect(overrides(source).sort()).toEqual(expected.sort());
  });

  test('is in the package', () => {
    expect(kotlin.RecadoPackage).toContain(`${spec}.NAME to ::${name}Module,`);
  });
});

test('the application adds the package', () => {
  expect(kotlin.MainApplication).toContain('add(RecadoPackage())');
});
