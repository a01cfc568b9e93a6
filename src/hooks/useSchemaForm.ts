import { useFormik, type FormikErrors } from 'formik';
import type Joi from 'joi';
import { getFieldErrors, type FieldErrors } from '../domain/validation';

export interface SchemaFormOptions<Values> {
  initialValues: Values;
  /** Called on each submit, so the schema can depend on the current time and values. */
  getSchema(values: Values): Joi.ObjectSchema;
  /** Receives the values as typed; the thunk that saves them trims them. */
  onSubmit(values: Values): Promise<unknown> | void;
}

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values];

export interface SchemaForm<Values> {
  values: Values;
  /** Set by a submit; a field's error clears when the field changes. */
  errors: FieldErrors<Values>;
  setFields(changes: Partial<Values>): void;
  getTextFieldProps(name: TextFieldName<Values>): {
    value: string;
    error?: string;
    onChangeText(text: string): void;
  };
  submit(): Promise<unknown>;
}

/** A Formik form that a joi schema validates. */
export function useSchemaForm<Values extends object>({
  initialValues,
  getSchema,
  onSubmit,
}: SchemaFormOptions<Values>): SchemaForm<Values> {
  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    validate: values =>
      getFieldErrors(getSchema(values), values) as FormikErrors<Values>,
    onSubmit: async values => onSubmit(values),
  });
  const errors = formik.errors as FieldErrors<Values>;

  function setFields(changes: Partial<Values>): void {
    for (const [name, value] of Object.entries(changes)) {
      formik.setFieldValue(name, value);
      formik.setFieldError(name, undefined);
    }
  }

  return {
    values: formik.values,
    errors,
    setFields,
    getTextFieldProps: name => ({
      value: formik.values[name] as string,
      error: errors[name],
      onChangeText: text => setFields({ [name]: text } as Partial<Values>),
    }),
    submit: formik.submitForm,
  };
}
