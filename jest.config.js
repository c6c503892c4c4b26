// A zone that no test phone is in: code that asks `Date` for local time fails.
process.env.TZ = 'Pacific/Marquesas';

module.exports = {
  testEnvironment: '<rootDir>/test/support/hermesLikeEnvironment.js',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testTimeout: 60_000,
  transformIgnorePatterns: ['/node_modules/(?!@material/)'],
};
