import { useContext, useLayoutEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TextAction } from '../common/TextAction';
import type { TextActionProps } from '../common/TextAction';
import { InvalidFieldsContext } from './FormScrollColumn';

export interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Shown beside the message, such as corrections for `error`. */
  actions?: TextActionProps[];
}

/** Puts a control above its hint or error, and lets the form scroll to it when it is invalid. */
export function FieldFrame({
  hint,
  error,
  actions = [],
  children,
}: FieldMessageProps & { children: ReactNode }): ReactNode {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  const hasError = error !== undefined;

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!hasError || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [hasError, invalidFields]);

  const message = error ?? hint;
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {children}
      {message !== undefined && (
        <View style={[layoutStyles.spacedRow, styles.message]}>
          <AppText
            role={hasError ? 'alert' : undefined}
            variant="caption"
            color={hasError ? 'error' : 'textSecondary'}
            style={layoutStyles.shrink}
          >
            {message}
          </AppText>
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextAction key={action.label} {...action} />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  message: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
