import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ActionButtonProps } from '../../components/common/ActionButton';
import { ButtonRow } from '../../components/common/ButtonRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { PLATE_TEXT } from '../../constants/plateText';
import type { Plate } from '../../domain/plateSearch';
import type { ScreenProps } from '../../navigation/routes';
import { findPlate } from '../../services/plateCatalogue';
import { PlateArticle } from './PlateArticle';

export function PlateScreen({ navigation, route }: ScreenProps<'Plate'>): ReactNode {
  const { plateId } = route.params;
  const plate = findPlate(plateId);
  if (!plate) throw new Error(`No bundled plate has plateId ${plateId}`);

  /** Replaces the plate on this screen, so that Back still leads to where the reader came from. */
  function showPlate({ id, title }: Plate): void {
    navigation.setParams({ plateId: id });
    AccessibilityInfo.announceForAccessibility(title);
  }

  function createPagingButton(target: Plate | undefined, disabledLabel: string): ActionButtonProps {
    return {
      label: target ? PLATE_TEXT.formatNumber(target.id) : disabledLabel,
      variant: 'secondary',
      isDisabled: !target,
      onPress: () => target && showPlate(target),
    };
  }

  const previousButton = createPagingButton(findPlate(plateId - 1), PLATE_TEXT.previous);
  const nextButton = createPagingButton(findPlate(plateId + 1), PLATE_TEXT.next);
  return (
    <ScreenLayout
      title={PLATE_TEXT.formatNumber(plateId)}
      footer={
        <ButtonRow
          buttons={[
            { ...previousButton, icon: 'chevron-left' },
            { ...nextButton, trailingIcon: 'chevron-right' },
          ]}
        />
      }
    >
      {/* The key starts each plate at the top. */}
      <PlateArticle key={plateId} plate={plate} />
    </ScreenLayout>
  );
}
