module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/', '<rootDir>/test/e2e/'],
      testEnvironment: '<rootDir>/test/environments/node.js',
    },
  ],
};
