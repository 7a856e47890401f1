import type { ReactNode } from 'react';

import { DECISION_FORM_TEXT } from '../../constants/decisionText';
import type { Flag } from '../../domain/records';
import { FooterNote } from '../common/FooterNote';

export function ResultingStateNote({ before, after }: { before: Flag; after: Flag }): ReactNode {
  return (
    <FooterNote text={DECISION_FORM_TEXT.formatResultingState(before.lifecycle, after.lifecycle)} />
  );
}
