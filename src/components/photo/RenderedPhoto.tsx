import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import styled from 'styled-components/native';

import { EmptyState } from '@/components/common/EmptyState';
import { Fill } from '@/components/common/layout';
import { colors } from '@/theme';

import { PhotoImage } from './PhotoImage';

/** The whole flattened photo, or a message when its file cannot be read. */
export function RenderedPhoto({ path }: { path: string }) {
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (path === failedPath) {
    return (
      <EmptyState
        icon={ImageOff}
        title="Could not show this photo"
        message="Its file is missing or damaged. Tap Edit, then Save, to make it again from the original."
      />
    );
  }
  return (
    <Viewport>
      <PhotoImage
        path={path}
        resizeMode="contain"
        alt="Saved photo with its markings"
        onError={() => setFailedPath(path)}
      />
    </Viewport>
  );
}

const Viewport = styled(Fill)`
  background-color: ${colors.imageBackground};
`;
