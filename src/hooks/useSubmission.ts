import { useRef, useState } from 'react';

import { getErrorMessage } from '@/domain/text/errorMessage';

/** Runs `onSubmit` one call at a time, so that a double tap submits once, and keeps its failure. */
export function useSubmission(onSubmit: () => Promise<void> | void) {
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleSubmit() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await onSubmit();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { handleSubmit, isSubmitting, errorMessage };
}
