const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = existsSync(path.join(__dirname, 'ios', 'GoogleService-Info.plist'));

module.exports = {
  // The Crashlytics build phase fails without GoogleService-Info.plist.
  dependencies: hasIosFirebaseConfig
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
