import { useEffect, useRef, useState } from 'react';

const REJECTION_TIMEOUT_MS = 3000;

/**
 * `isRejected` stays true until `rejectScan` has not been called for the timeout, so that a
 * code which is reported in every frame causes one steady message.
 */
export function useScanRejection() {
  const [isRejected, setIsRejected] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function rejectScan() {
    setIsRejected(true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setIsRejected(false), REJECTION_TIMEOUT_MS);
  }

  return { isRejected, rejectScan };
}
