import { Button } from '@/components/common/Button';
import { Fill, Row } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { useSubmission } from '@/hooks/useSubmission';

type ImportActionsProps = { onSave(): Promise<void>; onRescan(): void };

export function ImportActions({ onSave, onRescan }: ImportActionsProps) {
  const { handleSubmit, isSubmitting, errorMessage } = useSubmission(onSave);
  return (
    <>
      <Notice tone="error" message={errorMessage} />
      <Row>
        <Button label="Rescan" variant="secondary" disabled={isSubmitting} onPress={onRescan} />
        <Fill>
          <Button label="Save as new site" isBusy={isSubmitting} onPress={handleSubmit} />
        </Fill>
      </Row>
    </>
  );
}
