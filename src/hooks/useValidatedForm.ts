import { useFormik, yupToFormErrors } from 'formik';
import type { FormikErrors, FormikValues } from 'formik';
import { useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import * as yup from 'yup';

import { useRetryableAction } from './useRetryableAction';

export interface FieldError {
  field: string;
  message: string;
}

export interface ValidatedFormOptions<Values> {
  initialValues: Values;
  /** Usually a domain rule passed through `toFieldErrors`. */
  findErrors: (values: Values) => FieldError[];
  save: (values: Values) => Promise<unknown>;
  failureMessage?: string;
}

export interface SubmissionState {
  submit: () => void;
  /** Rises by one each time a submit is refused for errors. */
  rejectedSubmitCount: number;
  isDirty: boolean;
  isSaving: boolean;
  /** Once `true`, further submits are ignored, so a late second tap cannot save twice. */
  isSaved: boolean;
}

/** Each member keeps its identity until a value or an error changes. */
export interface FormFields<Values> {
  values: Values;
  setValues: (changedValues: Partial<Values>) => void;
  /** Errors appear at the first submit and then follow each change. */
  getError: (field: keyof Values) => string | undefined;
  /** The `value`, `onChange` and `error` props of the control that edits `field`. */
  bindField: <Field extends keyof Values>(
    field: Field,
  ) => {
    value: Values[Field];
    onChange: (value: Values[Field]) => void;
    error: string | undefined;
  };
}

export type ValidatedForm<Values> = FormFields<Values> & SubmissionState;

async function validateValues<Values extends FormikValues>(
  values: Values,
  findErrors: (values: Values) => FieldError[],
): Promise<FormikErrors<Values>> {
  const schema = yup.object().test('field-rules', (_values, { createError }) => {
    // A message function stops yup from expanding `${...}` inside the user's text.
    const errors = findErrors(values).map(({ field, message }) =>
      createError({ path: field, message: () => message }),
    );
    return errors.length === 0 || new yup.ValidationError(errors);
  });
  try {
    await schema.validate(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    return yupToFormErrors<Values>(error);
  }
}

function useFormFields<Values extends FormikValues>(
  formik: ReturnType<typeof useFormik<Values>>,
): FormFields<Values> {
  const { values, errors, setValues, setFieldValue } = formik;
  // A handler keeps its identity, so a keystroke re-renders only the field that it changes.
  const [changeHandlers] = useState(
    () =>
      Object.fromEntries(
        Object.keys(values).map((field) => [
          field,
          (value: unknown) => void setFieldValue(field, value),
        ]),
      ) as Record<keyof Values, (value: unknown) => void>,
  );
  return useMemo(() => {
    const getError = (field: keyof Values): string | undefined =>
      errors[field] as string | undefined;
    return {
      values,
      setValues: (changedValues) => void setValues((current) => ({ ...current, ...changedValues })),
      getError,
      bindField: (field) => ({
        value: values[field],
        onChange: changeHandlers[field],
        error: getError(field),
      }),
    };
  }, [values, errors, setValues, changeHandlers]);
}

export function useValidatedForm<Values extends FormikValues>(
  options: ValidatedFormOptions<Values>,
): ValidatedForm<Values> {
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    // `validationSchema` would turn empty strings into `undefined` before the rules see them.
    validate: (values) => validateValues(values, options.findErrors),
    validateOnChange: rejectedSubmitCount > 0,
    onSubmit: async (values) => {
      await options.save(values);
      setIsSaved(true);
    },
  });

  const submission = useRetryableAction(async () => {
    if (isSaved) return;
    Keyboard.dismiss();
    const [firstError] = options.findErrors(formik.values);
    await formik.submitForm();
    if (!firstError) return;
    AccessibilityInfo.announceForAccessibility(firstError.message);
    setRejectedSubmitCount((count) => count + 1);
  }, options.failureMessage);

  return {
    ...useFormFields(formik),
    submit: submission.run,
    rejectedSubmitCount,
    isDirty: formik.dirty,
    isSaving: submission.isPending,
    isSaved,
  };
}
