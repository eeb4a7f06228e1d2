// Date tests assume the users' time zone. Workers inherit it.
process.env.TZ = 'Asia/Tokyo';

const MODULE_ALIASES = { '^@/(.*)$': '<rootDir>/app/$1' };

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.ts'],
    moduleNameMapper: {
      ...MODULE_ALIASES,
      // Metro uses this library's source. Its precompiled build crashes on re-render.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
  };
}

module.exports = {
  // The first test of a file includes the transform of every lazily loaded module on a cold cache.
  testTimeout: 240_000,
  projects: [
    { displayName: 'node', testMatch: ['<rootDir>/app/**/*.test.ts'], moduleNameMapper: MODULE_ALIASES },
    createNativeProject('ios', ['<rootDir>/test/{screens,device}/*.test.{ts,tsx}']),
    createNativeProject('android', ['<rootDir>/test/device/*.test.{ts,tsx}']),
  ],
};
