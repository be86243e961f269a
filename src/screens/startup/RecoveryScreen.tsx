import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { DatabaseTooNewError, StorageFullError } from '@/types/errors';

function describeFailure(error: unknown): { title: string; message: string } {
  if (error instanceof DatabaseTooNewError) {
    return {
      title: 'Update Shinzumi',
      message:
        'Your records were saved by a newer version. Update the app to open them. Nothing has been changed.',
    };
  }
  if (error instanceof StorageFullError) {
    return { title: 'Storage full', message: 'Free some space on the phone, then try again.' };
  }
  return {
    title: 'Something went wrong',
    message:
      'Your saved records have not been changed. Do not uninstall the app: that would delete them.',
  };
}

/** Shown when the database cannot be opened or a screen fails to render. */
export function RecoveryScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState icon={TriangleAlert} {...describeFailure(error)}>
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={4} selectable>
        {String(error)}
      </Text>
    </EmptyState>
  );
}
