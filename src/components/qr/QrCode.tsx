import { create as createQrSymbol } from 'qrcode';
import { useMemo } from 'react';
import QrCodeSvg from 'react-native-qrcode-svg';
import styled from 'styled-components/native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';

/** The lowest level gives the largest modules, and a code on a screen is not damaged. */
const ERROR_CORRECTION_LEVEL = 'L';
const QUIET_ZONE_MODULE_COUNT = 4;

function countModulesPerSide(text: string): number {
  // A fixed `maskPattern` skips the search for the best mask, which does not affect the size.
  const options = { errorCorrectionLevel: ERROR_CORRECTION_LEVEL, maskPattern: 0 } as const;
  return createQrSymbol(text, options).modules.size;
}

/** A black-on-white code that, with its quiet zone, fills the width of its parent. */
export function QrCode({ text }: { text: string }) {
  const [size, handleLayout] = useLayoutSize();
  const moduleCount = useMemo(() => countModulesPerSide(text), [text]);
  return (
    <Square accessible role="img" aria-label="Report code" onLayout={handleLayout}>
      {size && (
        <QrCodeSvg
          value={text}
          ecl={ERROR_CORRECTION_LEVEL}
          size={size.width}
          // In view box units, in which the modules alone span `size`.
          quietZone={(QUIET_ZONE_MODULE_COUNT * size.width) / moduleCount}
        />
      )}
    </Square>
  );
}

const Square = styled.View`
  width: 100%;
  aspect-ratio: 1;
  background-color: ${colors.surface};
`;
