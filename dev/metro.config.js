const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { projectRoot, resolver } = require('../metro.config');

const WEB_PLATFORM = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  resolver: {
    blockList: resolver.blockList,
    platforms: ['web'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        {
          ...context,
          preferNativePlatform: false,
          mainFields: ['browser', 'module', 'main'],
        },
        WEB_PLATFORM[name] ?? name,
        platform,
      ),
  },
});
