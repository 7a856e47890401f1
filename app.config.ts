import type { ConfigContext, ExpoConfig } from 'expo/config';

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/**
 * `app.json` describes the release. A development build installs beside it under its own
 * identifier, and keeps the one permission that it needs to reach Metro.
 */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT !== 'development') return config;
  return {
    ...config,
    name: `${config.name} Dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: {
      ...config.android,
      package: `${config.android?.package}.dev`,
      blockedPermissions: config.android?.blockedPermissions?.filter(
        (permission) => permission !== INTERNET_PERMISSION,
      ),
    },
  };
}
