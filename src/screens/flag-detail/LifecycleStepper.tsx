import { Fragment } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { LIFECYCLE_LABELS } from '../../constants/labels';
import type { Lifecycle } from '../../domain/records';
import { LIFECYCLE_APPEARANCE } from '../../theme/appearance';
import { RADIUS } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const STEPPER_HEIGHT = 34;
const CHEVRON_WIDTH = 10;

/** Below this window width, divided by the text scale, only the current step shows its name. */
const MIN_WIDTH_FOR_ALL_LABELS = 375;

function getStepColors(
  index: number,
  currentIndex: number,
): { fill: PaletteColor; text: PaletteColor } {
  if (index === currentIndex) return { fill: 'primary', text: 'onPrimary' };
  return index < currentIndex
    ? { fill: 'primaryContainer', text: 'primary' }
    : { fill: 'surface', text: 'textSecondary' };
}

function getStepLabel(step: Lifecycle, lifecycle: Lifecycle): string {
  if (step === 'cleanup_pending') return FLAG_DETAIL_TEXT.cleanupStep;
  return step === 'fully_on' && lifecycle !== step
    ? FLAG_DETAIL_TEXT.onOrOffStep
    : LIFECYCLE_LABELS[step];
}

export function LifecycleStepper({ lifecycle }: { lifecycle: Lifecycle }): ReactNode {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const showsAllLabels = width / fontScale >= MIN_WIDTH_FOR_ALL_LABELS;
  const middleStep = lifecycle === 'fully_off' ? 'fully_off' : 'fully_on';
  const steps: Lifecycle[] = ['proposed', 'rolling_out', middleStep, 'cleanup_pending', 'removed'];
  const currentIndex = steps.indexOf(lifecycle);
  const chevronPath = `M1 0 L${CHEVRON_WIDTH - 1} ${STEPPER_HEIGHT / 2} L1 ${STEPPER_HEIGHT}`;

  return (
    <View
      accessible
      role="img"
      aria-label={FLAG_DETAIL_TEXT.formatStepper(LIFECYCLE_LABELS[lifecycle])}
      style={styles.stepper}
    >
      {steps.map((step, index) => {
        const { fill, text } = getStepColors(index, currentIndex);
        const nextFill = colors[getStepColors(index + 1, currentIndex).fill];
        return (
          <Fragment key={step}>
            <View
              style={[
                styles.step,
                { backgroundColor: colors[fill], flexShrink: index === currentIndex ? 0 : 1 },
              ]}
            >
              {showsAllLabels || index === currentIndex ? (
                <AppText variant="micro" color={text} numberOfLines={1} isCompact>
                  {getStepLabel(step, lifecycle)}
                </AppText>
              ) : (
                <AppIcon name={LIFECYCLE_APPEARANCE[step].icon} size={18} color={text} />
              )}
            </View>
            {index < steps.length - 1 && (
              <Svg
                width={CHEVRON_WIDTH}
                height={STEPPER_HEIGHT}
                style={[styles.chevron, { backgroundColor: nextFill }]}
              >
                <Path d={`${chevronPath} H0 V0 Z`} fill={colors[fill]} />
                <Path d={chevronPath} fill="none" stroke={colors.background} strokeWidth={2} />
              </Svg>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    height: STEPPER_HEIGHT,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  step: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  /** Overlaps its neighbours, so that no hairline shows at a fractional width. */
  chevron: { flexShrink: 0, marginHorizontal: -0.5, zIndex: 1 },
});
