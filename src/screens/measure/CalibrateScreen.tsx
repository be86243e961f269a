import { useState } from 'react';

import { ReversalFlow } from '@/components/calibration/ReversalFlow';
import type { RouteProps } from '@/navigation/routes';

export function CalibrateScreen({ navigation, route }: RouteProps<'Calibrate'>) {
  const [uprightFace, setUprightFace] = useState(route.params.uprightFace);
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <ReversalFlow
      key={attemptIndex}
      uprightFace={uprightFace}
      onChangeUprightFace={setUprightFace}
      onRestart={() => setAttemptIndex(attemptIndex + 1)}
      onDone={() => navigation.goBack()}
    />
  );
}
