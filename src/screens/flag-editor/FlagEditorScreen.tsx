import { useRef, useState } from 'react';
import type { ReactNode } from 'react';

import { FormScreen } from '../../components/forms/FormScreen';
import { FLAG_EDITOR_TEXT } from '../../constants/flagEditorText';
import { toFieldErrors } from '../../constants/validationMessages';
import { createDefaultFlagInput, validateFlag } from '../../domain/flagRules';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { getStoredFlag } from '../../services/commitChange';
import { saveFlag } from '../../services/flagService';
import { selectFlagsByKey } from '../../store/registerSelectors';
import { FlagFields } from './FlagFields';
import { toFlagFormValues, toFlagInput } from './flagFormValues';

export function FlagEditorScreen({ navigation, route }: ScreenProps<'FlagEditor'>): ReactNode {
  const context = useServiceContext();
  const getRegister = context.stores.register.getState;
  const [storedFlag] = useState(
    () => route.params && getStoredFlag(getRegister(), route.params.flagId),
  );
  const [initialValues] = useState(() => {
    const { today, settings } = getRegister();
    const input = storedFlag ?? createDefaultFlagInput(today, settings.defaultExpiryDays);
    return toFlagFormValues(input, storedFlag === undefined);
  });
  const savedFlagIdRef = useRef('');

  const form = useValidatedForm({
    initialValues,
    findErrors: (values) => {
      const register = getRegister();
      const flagsByKey = selectFlagsByKey(register);
      return toFieldErrors(
        validateFlag(toFlagInput(values), { today: register.today, storedFlag, flagsByKey }),
      );
    },
    save: async (values) => {
      savedFlagIdRef.current = await saveFlag(context, toFlagInput(values), storedFlag?.id);
    },
  });

  function showSavedFlag(): void {
    if (storedFlag) navigation.goBack();
    else navigation.replace('FlagDetail', { flagId: savedFlagIdRef.current });
  }

  const { values, setValues, getError, bindField } = form;
  return (
    <FormScreen
      title={storedFlag ? FLAG_EDITOR_TEXT.editTitle : FLAG_EDITOR_TEXT.newTitle}
      submitLabel={FLAG_EDITOR_TEXT.save}
      form={form}
      onSaved={showSavedFlag}
    >
      <FlagFields
        values={values}
        setValues={setValues}
        getError={getError}
        bindField={bindField}
        shouldFocusOwner={route.params?.shouldFocusOwner}
      />
    </FormScreen>
  );
}
