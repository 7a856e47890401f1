import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_TEXT } from '../../constants/commonText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { FooterBar } from './FooterBar';
import { IconAction } from './IconAction';
import { TextAction } from './TextAction';
import type { TextActionProps } from './TextAction';

interface ScreenLayoutProps {
  title: string;
  /** `IconAction`s at the end of the header. */
  headerIcons?: ReactNode;
  headerAction?: TextActionProps;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen but the Dashboard and the notice. */
export function ScreenLayout({
  title,
  headerIcons,
  headerAction,
  footer,
  children,
}: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose inset the content already leaves free.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>
          <IconAction
            icon="chevron-left"
            size={30}
            label={COMMON_TEXT.back}
            onPress={() => navigation.goBack()}
          />
          <AppText
            role="heading"
            variant="title"
            color="primary"
            numberOfLines={1}
            style={layoutStyles.fill}
            isCompact
          >
            {title}
          </AppText>
          {headerIcons}
          {headerAction && (
            <View style={styles.headerAction}>
              <TextAction {...headerAction} />
            </View>
          )}
        </View>
      </View>
      <View style={[layoutStyles.fill, !footer && { marginBottom: insets.bottom }]}>
        {children}
      </View>
      {footer && <FooterBar>{footer}</FooterBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  headerRow: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 54,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  headerAction: { paddingHorizontal: SPACING.md },
}));
