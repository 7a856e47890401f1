import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_TEXT } from '../../constants/commonText';
import { useToast } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { TextAction } from './TextAction';

const SUCCESS_TIMEOUT_MS = 3000;

/** Clears a screen's footer with its note, and the round add button. */
const BOTTOM_OFFSET = 106;

export function ToastHost({ isInDialog = false }: { isInDialog?: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) =>
    isInDialog || state.openDialogCount === 0 ? state.toast : null,
  );
  const dismissToast = useToast((state) => state.dismissToast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast?.tone !== 'success') return;
    const timer = setTimeout(() => dismissToast(toast), SUCCESS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const icon = toast.tone === 'success' ? 'check-circle-outline' : 'alert-circle-outline';
  return (
    <View
      style={
        isInDialog ? styles.dialogHost : [styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]
      }
    >
      <View role="alert" style={styles.toast}>
        <AppIcon name={icon} color="onInverseSurface" />
        <View style={[layoutStyles.fill, layoutStyles.spacedRow, styles.body]}>
          <AppText color="onInverseSurface" style={layoutStyles.shrink} isCompact>
            {toast.message}
          </AppText>
          {toast.onRetry && (
            <TextAction label={COMMON_TEXT.retry} color="inversePrimary" onPress={toast.onRetry} />
          )}
        </View>
        <IconAction
          icon="close"
          size={18}
          color="onInverseSurface"
          label={COMMON_TEXT.dismiss}
          onPress={() => dismissToast(toast)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  /** Below the dialog and never over its buttons. */
  dialogHost: { width: '100%', alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: 460,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 6px 16px rgba(6, 18, 34, 0.3)',
  },
  body: { rowGap: SPACING.xs, paddingVertical: SPACING.md },
}));
