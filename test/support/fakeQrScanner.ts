import { useEffect } from 'react';

/** A `QrScanner` that the test drives. `props` are its preview's, or null while unmounted. */
export function createFakeQrScanner() {
  const qrScanner = {
    props: null,
    /** Reports one frame that contains a code for each of `texts`. */
    emitFrame(...texts) {
      if (qrScanner.props?.isActive) {
        texts.forEach(text => qrScanner.props.onScan(text));
      }
    },
    Preview,
  };

  function Preview(props) {
    useEffect(() => {
      qrScanner.props = props;
      return () => {
        qrScanner.props = null;
      };
    });
    return null;
  }

  return qrScanner;
}
