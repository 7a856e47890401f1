import type { ReactNode } from 'react';

import { AppIcon } from './AppIcon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <AppIcon name="checkbox-marked" size={24} />
  ) : (
    <AppIcon name="checkbox-blank-outline" size={24} color="outline" />
  );
}
