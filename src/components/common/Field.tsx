import type { ReactNode } from 'react';

import { Column, Fill, Row } from './layout';
import { Text } from './Text';

type FieldProps = {
  label: string;
  /** Shown at the right of the label. */
  annotation?: string;
  error?: string | null;
  children: ReactNode;
};

/** Lays out a form control with its label above and its error below. */
export function Field({ label, annotation, error, children }: FieldProps) {
  return (
    <Column $gap="xs">
      <Row>
        <Fill>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        </Fill>
        {annotation ? (
          <Text variant="caption" color={error ? 'ng' : 'textSecondary'}>
            {annotation}
          </Text>
        ) : null}
      </Row>
      {children}
      {error ? (
        <Text role="alert" variant="label" color="ng">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}
