import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form validated by `schema`. `submit()` passes the parsed values to `onSubmit`,
 * and `submitWith(handler)` to another handler. What a handler throws becomes `submitError`, and
 * the fields keep their values. A second submission during the first is ignored.
 */
export default function useSubmitForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState(null);
  const isRunning = useRef(false);
  const { isSubmitting, isDirty } = form.formState;

  const submitWith = async (handler) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setSubmitError(null);
    await form
      .handleSubmit((values) => handler(values))()
      .catch(setSubmitError);
    isRunning.current = false;
  };
  const submit = () => submitWith(onSubmit);

  return { ...form, submit, submitWith, submitError, isSubmitting, isDirty };
}
