import {readFileSync} from 'node:fs';

import {play} from './player';
import type {Scenario} from './types';

async function playAll(file: string) {
  const scenarios: Scenario[] = JSON.parse(readFileSync(file, 'utf8').trim());
  if (!Array.isArray(scenarios)) {
    throw new Error('it must hold a JSON array of scenarios');
  }
  const outcomes = [];
  for (const [index, scenario] of scenarios.entries()) {
    const outcome = await play(scenario).catch((error: Error) => {
      throw new Error(`scenario ${index + 1}: ${error.message}`);
    });
    outcomes.push(outcome);
  }
  console.log(JSON.stringify(outcomes, null, 2));
}

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

const path = process.argv[2];
if (path) {
  playAll(path).catch((error: Error) => fail(`${path}: ${error.message}`));
} else {
  fail('Usage: npm run -s scenario -- FILE');
}
