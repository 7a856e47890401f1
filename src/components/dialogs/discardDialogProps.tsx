import { FORM_TEXT } from '../../constants/commonText';
import { AppText } from '../common/AppText';
import type { DialogFrameProps } from './DialogFrame';

/** Props and not a component, so that an open `DialogFrame` can switch to them without closing. */
export function getDiscardDialogProps(
  onDiscard: () => void,
  onKeepEditing: () => void,
): DialogFrameProps {
  return {
    title: FORM_TEXT.discardTitle,
    dismissLabel: FORM_TEXT.keepEditing,
    onDismiss: onKeepEditing,
    primaryButton: { label: FORM_TEXT.discard, variant: 'danger', onPress: onDiscard },
    children: <AppText color="textSecondary">{FORM_TEXT.discardMessage}</AppText>,
  };
}
