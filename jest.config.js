// A zone that no test phone is in: code that asks `Date` for local time fails.
process.env.TZ = 'Pacific/Marquesas';

module.exports = {
  testEnvironment: '<rootDir>/test/support/hermesLikeEnvironment.js',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!@material/)'],
};
