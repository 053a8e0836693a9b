export const loadSentry = async () => require('@sentry/react-native');
