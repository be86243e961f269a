import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled from 'styled-components/native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

import { Fill, Row } from './layout';
import { Text } from './Text';

const TONES = {
  info: { Icon: Info, background: 'surfaceMuted', foreground: 'textSecondary' },
  warning: { Icon: TriangleAlert, background: 'warningTint', foreground: 'warning' },
  error: { Icon: CircleAlert, background: 'ngTint', foreground: 'ng' },
} as const;

type NoticeProps = { tone: keyof typeof TONES; message: string | null };

/** An inline message. Renders nothing while `message` is null. */
export function Notice({ tone, message }: NoticeProps) {
  if (message === null) {
    return null;
  }
  const { Icon, background, foreground } = TONES[tone];
  return (
    <Container
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      $background={background}
    >
      <Icon size={sizes.icon} color={colors[foreground]} />
      <Fill>
        <Text variant="label" color={foreground}>
          {message}
        </Text>
      </Fill>
    </Container>
  );
}

const Container = styled(Row)<{ $background: ColorName }>`
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.input}px;
  background-color: ${({ $background }) => colors[$background]};
`;
