import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { BrandHeader } from './BrandHeader';
import { FooterBar } from './FooterBar';

interface BrandScreenProps {
  headerIcons?: ReactNode;
  headerContent?: ReactNode;
  footer?: ReactNode;
  /** Floats over the body. */
  overlay?: ReactNode;
  /** `false` while another screen covers this one, which then decides the status bar's style. */
  isFocused?: boolean;
  children: ReactNode;
}

/** A screen under the blue header, which scrolls away with the body. */
export function BrandScreen(props: BrandScreenProps): ReactNode {
  const { headerIcons, headerContent, footer, overlay, isFocused = true, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[layoutStyles.fill, !footer && { marginBottom: insets.bottom }]}>
        <ScrollView
          bounces={false}
          contentContainerStyle={styles.scrollContent}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        >
          <BrandHeader icons={headerIcons}>{headerContent}</BrandHeader>
          <View style={[layoutStyles.column, styles.body]}>{children}</View>
        </ScrollView>
        {overlay}
      </View>
      {footer && <FooterBar>{footer}</FooterBar>}
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xl },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.header,
  },
}));
