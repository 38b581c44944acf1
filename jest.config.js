const mobileAlias = { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' };
/** Libraries that ship only ES modules, which Jest has to transform. */
const ESM_ONLY = '@exodus/bytes';

/** `*.test.tsx` runs under both phone presets; `*.ios.test.ts` and `*.android.test.ts` under one. */
function phoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'apps/mobile',
    testMatch: ['<rootDir>/src/**/*.test.tsx', `<rootDir>/src/**/*.${platform}.test.ts`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^uuid$': require.resolve('uuid') },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/src/testing/phoneSetup.ts'],
  };
}

module.exports = {
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      roots: ['apps', 'packages', 'tools'].map((folder) => `<rootDir>/${folder}`),
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(ios|android)\\.test\\.ts$'],
      moduleNameMapper: mobileAlias,
      transform: { '\\.(tsx?|js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY}/)`],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
