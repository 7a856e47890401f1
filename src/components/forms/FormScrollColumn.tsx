import { createContext, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import type { HostInstance, ScrollView } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { ScrollColumn } from '../common/ScrollColumn';

/** The views of the fields that currently show an error. `FieldFrame` adds and removes them. */
export const InvalidFieldsContext = createContext<Set<HostInstance> | null>(null);

/** Space kept around a field that is scrolled into view, enough for its label and hint. */
const FIELD_MARGIN = 48;

function measureField(
  field: HostInstance,
  content: HostInstance,
): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    field.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    );
  });
}

interface FormScrollColumnProps {
  /** Each increase scrolls the first invalid field into view. */
  rejectedSubmitCount: number;
  children: ReactNode;
}

/** A form's scrolling body. It also keeps the focused field above the keyboard. */
export function FormScrollColumn({
  rejectedSubmitCount,
  children,
}: FormScrollColumnProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);
  const [invalidFields] = useState(() => new Set<HostInstance>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all(Array.from(invalidFields, (field) => measureField(field, content))).then(
      (extents) => {
        const firstTop = Math.min(...extents.map(({ top }) => top));
        scrollRef.current?.scrollTo({ y: Math.max(firstTop - FIELD_MARGIN, 0) });
      },
    );
  }, [rejectedSubmitCount, invalidFields]);

  /** iOS shrinks the scroll view before `keyboardDidShow` and Android after it, so both call this. */
  async function revealFocusedField(): Promise<void> {
    if (!Keyboard.isVisible()) return;
    const content = contentRef.current;
    const field = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    if (!field || !content) return;
    const { top, bottom } = await measureField(field, content);
    const y = Math.min(top, bottom + FIELD_MARGIN - viewportHeightRef.current);
    if (y > scrollOffsetRef.current) scrollRef.current?.scrollTo({ y });
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => void revealFocusedField());
    return () => subscription.remove();
  }, []);

  return (
    <InvalidFieldsContext value={invalidFields}>
      <ScrollColumn
        ref={scrollRef}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportHeightRef.current = nativeEvent.layout.height;
          void revealFocusedField();
        }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollColumn>
    </InvalidFieldsContext>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
