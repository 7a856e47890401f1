import { useFormik, yupToFormErrors } from 'formik';
import type { FormikErrors, FormikValues } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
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

export interface ValidatedForm<Values> extends SubmissionState {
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
    const errors = await formik.validateForm();
    if (Object.keys(errors).length > 0) setRejectedSubmitCount((count) => count + 1);
    else await formik.submitForm();
  }, options.failureMessage);

  // A handler keeps its identity, so a keystroke re-renders only the field that it changes.
  const [changeHandlers] = useState(
    () =>
      Object.fromEntries(
        Object.keys(options.initialValues).map((field) => [
          field,
          (value: unknown) => void formik.setFieldValue(field, value),
        ]),
      ) as Record<keyof Values, (value: unknown) => void>,
  );

  const getError = (field: keyof Values): string | undefined =>
    formik.errors[field] as string | undefined;

  return {
    values: formik.values,
    setValues: (changedValues) =>
      void formik.setValues((values) => ({ ...values, ...changedValues })),
    getError,
    bindField: (field) => ({
      value: formik.values[field],
      onChange: changeHandlers[field],
      error: getError(field),
    }),
    submit: submission.run,
    rejectedSubmitCount,
    isDirty: formik.dirty,
    isSaving: submission.isPending,
    isSaved,
  };
}
