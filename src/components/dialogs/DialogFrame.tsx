import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_TEXT } from '../../constants/commonText';
import { useToast } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import type { ActionButtonProps } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { ToastHost } from '../common/ToastHost';

export interface DialogFrameProps {
  title: string;
  /** Called by the dismiss button, the backdrop and Android's back button, unless work is pending. */
  onDismiss: () => void;
  dismissLabel?: string;
  primaryButton?: ActionButtonProps;
  /** Gives the dialog its full height and no scroll view, for children with their own list. */
  hasList?: boolean;
  children: ReactNode;
}

/** A dialog is open while it is mounted. Open one at a time: iOS cannot present two. */
export function DialogFrame(props: DialogFrameProps): ReactNode {
  const { title, dismissLabel = COMMON_TEXT.cancel, primaryButton, hasList } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const registerDialog = useToast((state) => state.registerDialog);
  useEffect(() => registerDialog(), [registerDialog]);

  function requestDismiss(): void {
    if (!primaryButton?.isPending) props.onDismiss();
  }

  const dismissAction: ActionButtonProps = {
    label: dismissLabel,
    variant: 'secondary',
    onPress: requestDismiss,
  };
  const safeMargins = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.positioner, safeMargins]}>
          <View
            onAccessibilityEscape={requestDismiss}
            style={[styles.dialog, hasList && styles.tallDialog]}
          >
            <AppText role="heading" variant="title" style={styles.padded} isCompact>
              {title}
            </AppText>
            {hasList ? (
              <View style={[layoutStyles.fill, styles.padded, styles.content]}>
                {props.children}
              </View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.padded, styles.content]}
              >
                {props.children}
              </ScrollView>
            )}
            <View style={styles.padded}>
              <ButtonRow
                buttons={primaryButton ? [dismissAction, primaryButton] : [dismissAction]}
              />
            </View>
          </View>
          <ToastHost isInDialog />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  positioner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 460,
    flexShrink: 1,
    gap: 14,
    paddingTop: 20,
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tallDialog: { height: 640 },
  padded: { paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md },
}));
