import { useEffect, useImperativeHandle } from 'react';
import useLatestCallback from 'use-latest-callback';

/** A `Camera` that starts when it is active. `props` are its preview's, or null while unmounted. */
export function createFakeCamera(capabilities = { hasTorch: true, maxZoom: 8 }) {
  const camera = {
    props: null,
    capturePhoto: jest.fn(async ({ onExposure }) => {
      onExposure();
      return 'file:///cache/capture.jpg';
    }),
    Preview,
  };

  function Preview(props) {
    const { ref, isActive, onReady } = props;
    const handleReady = useLatestCallback(onReady);
    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
    useEffect(() => {
      camera.props = props;
      return () => {
        camera.props = null;
      };
    });
    useEffect(() => {
      if (isActive) {
        handleReady(capabilities);
      }
    }, [handleReady, isActive]);
    return null;
  }

  return camera;
}
