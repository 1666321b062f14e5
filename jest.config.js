const double = (name) => `<rootDir>/test/doubles/${name}`;

const moduleNameMapper = {
  // SPENDROLL_STORE=memory runs the screens on the in-memory RecordStore.
  ...(process.env.SPENDROLL_STORE === 'memory' && { '^@/lib/store/openStore$': double('memoryStore') }),
  '^@/(.*)$': '<rootDir>/$1',
  '^expo-(crypto|document-picker|file-system|haptics|image-manipulator|image-picker|localization|media-library|sharing)$':
    double('expo-$1'),
  '^expo-file-system/legacy$': double('expo-file-system-legacy'),
  '^@react-native-community/datetimepicker$': double('datetimepicker'),
};

const shared = {
  roots: ['app', 'components', 'dev', 'hooks', 'lib', 'test'].map((folder) => `<rootDir>/${folder}`),
  setupFilesAfterEnv: ['<rootDir>/test/support/setUp.ts'],
  moduleNameMapper,
};

/** Screens and native adapters, once for each phone. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '**/lib/device/*.test.ts'],
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/test/support/setUpScreens.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/lib/device/**'],
      moduleNameMapper: { ...moduleNameMapper, '^react-native$': double('react-native') },
    },
    phone('ios'),
    phone('android'),
  ],
};
