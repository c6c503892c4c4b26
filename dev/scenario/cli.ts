import {readFileSync} from 'node:fs';

import {play} from './player';
import type {Scenario} from './types';

async function main(file: string | undefined) {
  if (!file) {
    throw new Error('Usage: npm run -s scenario -- FILE');
  }
  const scenarios: Scenario[] = JSON.parse(readFileSync(file, 'utf8').trim());
  if (!Array.isArray(scenarios)) {
    throw new Error(`${file} must hold a JSON array of scenarios`);
  }
  const outcomes = [];
  for (const scenario of scenarios) {
    outcomes.push(await play(scenario));
  }
  console.log(JSON.stringify(outcomes, null, 2));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
