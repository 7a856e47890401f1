import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING, TONE_COLORS, TYPEFACES } from '../../theme/tokens';
import type { Tone } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TextAction } from './TextAction';
import type { TextActionProps } from './TextAction';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface MessageBannerProps {
  tone: Tone;
  message: string;
  /** Flag keys in `message`, which are set in the key typeface. */
  flagKeys?: string[];
  icon?: IconName;
  action?: TextActionProps;
}

export function MessageBanner({
  tone,
  message,
  flagKeys = [],
  icon,
  action,
}: MessageBannerProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, container } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[container] }]}
    >
      <AppIcon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={[layoutStyles.fill, layoutStyles.spacedRow, styles.body]}>
        <AppText color={foreground} style={[layoutStyles.shrink, styles.message]}>
          {message.split(/([^\s,]+)/).map((word, index) =>
            flagKeys.includes(word) ? (
              <Text key={index} style={styles.key}>
                {word}
              </Text>
            ) : (
              word
            ),
          )}
        </AppText>
        {action && <TextAction color={foreground} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  body: { rowGap: SPACING.xs },
  key: { fontFamily: TYPEFACES.mono },
  message: { fontSize: 13, lineHeight: 19 },
});
