const {TestEnvironment} = require('jest-environment-node');

const MISSING_IN_HERMES = [
  'Array.prototype.toSorted',
  'Intl.ListFormat',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Object.groupBy',
  'TextDecoder',
  'crypto',
  'structuredClone',
];

/** Node, less the built-ins that the phone's JavaScript engine lacks. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    for (const path of MISSING_IN_HERMES) {
      const keys = path.split('.');
      const name = keys.pop();
      delete keys.reduce((owner, key) => owner[key], this.global)[name];
    }
  }
};
