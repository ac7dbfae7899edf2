import Constants from 'expo-constants';

const setting: unknown = Constants.expoConfig?.extra?.appDomain;

/** The web domain whose links open this build, if it claims one. */
export const APP_DOMAIN = typeof setting === 'string' ? setting : null;
