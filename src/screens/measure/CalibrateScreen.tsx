import { useState } from 'react';

import { ReversalFlow } from '@/components/calibration/ReversalFlow';
import { useGoBack } from '@/hooks/useGoBack';
import type { RouteProps } from '@/navigation/routes';

export function CalibrateScreen({ route }: RouteProps<'Calibrate'>) {
  const goBack = useGoBack();
  const [uprightFace, setUprightFace] = useState(route.params.uprightFace);
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <ReversalFlow
      key={attemptIndex}
      uprightFace={uprightFace}
      onChangeUprightFace={setUprightFace}
      onRestart={() => setAttemptIndex(attemptIndex + 1)}
      onDone={goBack}
    />
  );
}
