import { useFormik } from 'formik';
import { useRef } from 'react';

/** Formik, plus field props that move on with Return and a submit that finds the first error. */
export const useForm = ({ order, onChange, ...config }) => {
  const formik = useFormik(config);
  const inputs = useRef({}).current;

  const setValue = (name, value) => {
    formik.setFieldValue(name, value);
    onChange?.({ ...formik.values, [name]: value });
  };

  const submit = () => {
    const errors = config.validate(formik.values);
    inputs[order.find(name => errors[name])]?.focus();
    formik.submitForm();
  };

  const field = name => ({
    ref: input => {
      inputs[name] = input;
    },
    value: formik.values[name],
    // A field left empty is no mistake until the form is submitted.
    error:
      formik.touched[name] && (formik.values[name] || formik.submitCount)
        ? formik.errors[name]
        : undefined,
    onChangeText: text => setValue(name, text),
    onBlur: () => formik.setFieldTouched(name),
    returnKeyType: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => {
      const next = order
        .slice(order.indexOf(name) + 1)
        .find(other => inputs[other]);
      return next ? inputs[next].focus() : submit();
    },
  });

  return { ...formik, setValue, submit, field };
};
