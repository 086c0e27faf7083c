import { useRef, useState } from 'react';

import { useAsyncAction } from './useAsyncAction';

/** State of a FormScreen of text fields. `validate(values)` returns a message per invalid field. */
export function useValidatedForm({ initialValues, validate, onSubmit }) {
  const screenRef = useRef(null);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const submission = useAsyncAction(() => onSubmit(values));

  function getFieldProps(name) {
    return {
      name,
      value: values[name],
      error: errors[name],
      onChangeText(text) {
        setValues((previous) => ({ ...previous, [name]: text }));
        setErrors((previous) => ({ ...previous, [name]: undefined }));
      },
    };
  }

  function submit() {
    const nextErrors = validate(values);
    setErrors(nextErrors);
    if (Object.keys(nextErrors).length > 0) {
      screenRef.current.scrollToFirstError(nextErrors);
    } else {
      submission.run();
    }
  }

  return {
    screenRef,
    getFieldProps,
    submit,
    submitErrorMessage: submission.errorMessage,
    isSubmitting: submission.isRunning,
  };
}
