const { testEnvironment } = require('jest-expo/jest-preset');
const withTimeZone = require('./withTimeZone');

module.exports = withTimeZone(require(testEnvironment));
