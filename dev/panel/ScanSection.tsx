import jsQR from 'jsqr';
import { useState, type ChangeEvent } from 'react';

import { setQrCodeText, useSimulation } from '../simulation';

async function decodeQrImage(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context?.drawImage(image, 0, 0);
  const code = context && jsQR(context.getImageData(0, 0, width, height).data, width, height);
  if (!code) {
    throw new Error(`no QR code was found in ${file.name}`);
  }
  return code.data;
}

export function ScanSection() {
  const isInView = useSimulation(state => state.qrCodeText !== null);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showCode(codeText: string | null) {
    setErrorMessage(null);
    setQrCodeText(codeText);
  }

  async function handleImageChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (!file) {
      return;
    }
    try {
      const codeText = await decodeQrImage(file);
      setText(codeText);
      showCode(codeText);
    } catch (error) {
      setQrCodeText(null);
      setErrorMessage(String(error));
    }
  }

  return (
    <fieldset>
      <legend>Simulated QR code, for Scan</legend>
      <label>
        <span>Code text</span>
        <textarea rows={2} value={text} onChange={event => setText(event.target.value)} />
      </label>
      <button onClick={() => showCode(text)}>Hold in view</button>
      <button onClick={() => showCode(null)}>Take away</button>
      <input type="file" accept="image/*" aria-label="Code image" onChange={handleImageChange} />
      <output>
        {errorMessage ??
          (isInView ? 'A code is in view' : 'Enter text, or choose an image of a code')}
      </output>
    </fieldset>
  );
}
