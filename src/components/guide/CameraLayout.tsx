import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { Fill } from '@/components/common/layout';
import { colors } from '@/theme';

/** The frame of a full-screen camera: black under the status bar, with a white footer. */
export function CameraLayout({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Container $topInset={insets.top}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
      <Footer $bottomInset={insets.bottom}>{footer}</Footer>
    </Container>
  );
}

const Container = styled(Fill)<{ $topInset: number }>`
  padding-top: ${({ $topInset }) => $topInset}px;
  background-color: ${colors.imageBackground};
`;

const Footer = styled.View<{ $bottomInset: number }>`
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  background-color: ${colors.surface};
`;
