const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const WEB_ALIASES = {
  'react-native': 'react-native-web',
  '@react-native/assets-registry/registry':
    'react-native-web/dist/modules/AssetRegistry',
};

const resolveRequest = (context, name, platform) =>
  platform === 'web'
    ? context.resolveRequest(
        {
          ...context,
          mainFields: ['browser', 'module', 'main'],
          preferNativePlatform: false,
          unstable_conditionNames: [],
        },
        WEB_ALIASES[name] ?? name,
        platform,
      )
    : context.resolveRequest(context, name, platform);

module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), {
    resolver: {platforms: ['android', 'ios', 'web'], resolveRequest},
  }),
  {includeWebReplay: false, includeWebFeedback: false},
);
