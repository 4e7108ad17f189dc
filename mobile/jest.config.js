// Far from India, so that code which leans on the phone's zone fails.
process.env.TZ = 'America/Los_Angeles';

/** Packages that ship only ES modules, beyond those that the preset already transforms. */
const esModules = ['uuid', '@shopify/flash-list', '@exodus/bytes'];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // Every file runs on Android. What differs by platform is in native/, which runs on iOS too.
    testMatch: [`<rootDir>/test/${platform === 'ios' ? 'native' : '**'}/*.test.{ts,tsx}`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    globalSetup: '<rootDir>/test/support/startServer.ts',
    globalTeardown: '<rootDir>/test/support/stopServer.ts',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${esModules.join('|')}|`), ...otherPatterns],
  };
}

// With a cold cache, a file's first test waits while Babel transforms React Native. One worker, since `npm test` runs another check beside it.
module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 180_000, maxWorkers: 1 };
