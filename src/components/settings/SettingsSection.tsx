import type { ReactNode } from 'react';

import { Column } from '@/components/common/layout';
import { Text } from '@/components/common/Text';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}
