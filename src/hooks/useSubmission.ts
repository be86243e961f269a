import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '@/domain/text/errorMessage';
import { InvalidFormError } from '@/types/errors';

const INVALID_FORM_MESSAGE_DURATION_MS = 4000;

/** Runs `onSubmit` one call at a time, so that a double tap submits once, and keeps its failure. */
export function useSubmission(onSubmit: () => Promise<void> | void) {
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  // The pointer to invalid fields expires, since it would be wrong once they are corrected.
  useEffect(() => {
    if (!(failure?.error instanceof InvalidFormError)) {
      return undefined;
    }
    const timer = setTimeout(() => setFailure(null), INVALID_FORM_MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [failure]);

  async function handleSubmit() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsSubmitting(true);
    setFailure(null);
    try {
      await onSubmit();
    } catch (error) {
      setFailure({ error });
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { handleSubmit, isSubmitting, errorMessage: failure && getErrorMessage(failure.error) };
}
