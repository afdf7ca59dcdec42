const ReactNativeEnvironment = require('react-native/jest/react-native-env');
const importInNode = require('../node/importInNode.cjs');

module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.importInNode = importInNode;
  }
};
