import { Fragment } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from '../../components/common/OptionRow';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { CHANGE_STATE_TEXT } from '../../constants/decisionText';
import { LIFECYCLE_LABELS } from '../../constants/labels';
import { describeValidationError } from '../../constants/validationMessages';
import { LIFECYCLE_STATES } from '../../domain/records';
import type { Flag, Lifecycle } from '../../domain/records';
import { findStateChangeBlocker, isCleanupCancellation } from '../../domain/stateChange';
import { LIFECYCLE_APPEARANCE } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';

/** What a move needs or does, or why it is blocked. */
function describeMove(flag: Flag, target: Lifecycle): string {
  if (target === flag.lifecycle) return CHANGE_STATE_TEXT.current;
  const blocker = findStateChangeBlocker(flag, target);
  if (blocker) return describeValidationError(blocker);
  if (flag.lifecycle === 'removed') return CHANGE_STATE_TEXT.restoreEffect;

  return isCleanupCancellation(flag, target)
    ? CHANGE_STATE_TEXT.cancellationEffect
    : CHANGE_STATE_TEXT.effects[target];
}

interface TargetStateOptionsProps {
  flag: Flag;
  value: Lifecycle;
  error?: string;
  onChange: (target: Lifecycle) => void;
  /** Shown directly under the chosen state, unless that is the current one. */
  moveFields: ReactNode;
}

export function TargetStateOptions({
  flag,
  value,
  error,
  onChange,
  moveFields,
}: TargetStateOptionsProps): ReactNode {
  // A removed flag has one move, which the blocked ones would push off a small screen.
  const targets = flag.lifecycle === 'removed' ? (['cleanup_pending'] as const) : LIFECYCLE_STATES;
  return (
    <FieldFrame error={error}>
      <View role="radiogroup" aria-label={CHANGE_STATE_TEXT.states} style={layoutStyles.stack}>
        {targets.map((target) => {
          const isMove = target !== flag.lifecycle;
          return (
            <Fragment key={target}>
              <OptionRow
                title={LIFECYCLE_LABELS[target]}
                description={describeMove(flag, target)}
                icon={LIFECYCLE_APPEARANCE[target].icon}
                iconColor={LIFECYCLE_APPEARANCE[target].color}
                isSelected={target === value}
                isDisabled={isMove && findStateChangeBlocker(flag, target) !== undefined}
                onPress={() => onChange(target)}
              />
              {isMove && target === value && <View style={styles.moveFields}>{moveFields}</View>}
            </Fragment>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ moveFields: { gap: SPACING.md, marginBottom: SPACING.md } });
