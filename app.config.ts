import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** `primary` in `src/theme/tokens.ts`, which Expo's config loader cannot import. */
const ACCENT_COLORS = { light: '#115BA1', dark: '#86BCF5' };

/** Colours Android's date picker and text cursor, which are otherwise the system's teal. */
function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const withLightColor = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.light });
    return mod;
  });
  const withBothColors = withAndroidColorsNight(withLightColor, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.dark });
    return mod;
  });
  return withAndroidStyles(withBothColors, (mod) => {
    const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
    mod.modResults = Styles.assignStylesValue(mod.modResults, item);
    return mod;
  });
}

/** Installs beside the release, and keeps the one permission that it needs to reach Metro. */
function toDevelopmentVariant(config: ExpoConfig): ExpoConfig {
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

/** `app.json` describes the release, and Expo passes it in as `config`. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const releaseConfig = config as ExpoConfig;
  const isDevelopment = process.env.APP_VARIANT === 'development';
  return withAndroidAccentColor(
    isDevelopment ? toDevelopmentVariant(releaseConfig) : releaseConfig,
  );
}
