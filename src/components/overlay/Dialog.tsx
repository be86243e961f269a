import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { Column, Fill } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { colors, radii, spacing } from '@/theme';

import { Backdrop } from './Backdrop';
import type { DialogOptions } from './overlayContext';

type DialogProps = DialogOptions & { onAnswer(isConfirmed: boolean): void };

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onAnswer,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const handleCancel = () => onAnswer(false);
  useBackButton(handleCancel);
  return (
    <Container>
      <Backdrop />
      <Panel
        role="alertdialog"
        aria-label={title}
        $gap="md"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        <ScrollView alwaysBounceVertical={false}>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <Column>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
        </Column>
      </Panel>
    </Container>
  );
}

const Container = styled(Fill)`
  justify-content: center;
  padding: ${spacing.xxl}px;
`;

const Panel = styled(Column)`
  flex-shrink: 1;
  padding: ${spacing.xl}px;
  border-radius: ${radii.dialog}px;
  background-color: ${colors.surface};
`;
