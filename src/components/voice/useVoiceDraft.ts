import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsAppInForeground } from '@/hooks/useIsScreenActive';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import { createVoiceMemoStore } from '@/stores/voiceMemoStore';
import { UserFacingError } from '@/types/errors';

/** The state of a `VoiceMemoField`. Unmounting releases the microphone and the temporary file. */
export function useVoiceDraft() {
  const services = useServices();
  const [store] = useState(() => createVoiceMemoStore(services));
  const status = useStore(store, state => state.status);
  const hasMemo = useStore(store, state => state.memo !== null);
  const isInForeground = useIsAppInForeground();

  useKeepAwake(status !== 'idle');

  // Not while starting: Android's permission dialog also backgrounds the app.
  useEffect(() => {
    if (status === 'recording' && !isInForeground) {
      store.getState().stopRecording('interrupted');
    }
  }, [isInForeground, status, store]);

  useEffect(
    () => () => {
      store.getState().discardAll();
    },
    [store],
  );

  /** Stops any recording in progress, and resolves to the temporary URI of the memo, if any. */
  async function finishRecording(): Promise<string | undefined> {
    if (!(await store.getState().stopRecording())) {
      throw new UserFacingError(
        'The recording failed. Record again, or tap Save to go on without it.',
      );
    }
    return store.getState().memo?.temporaryUri;
  }

  return { store, hasChanges: status !== 'idle' || hasMemo, finishRecording };
}
