import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useSubmission } from '@/hooks/useSubmission';

import { Sheet, type SheetProps } from './Sheet';

type FormSheetProps = Omit<SheetProps, 'footer' | 'isBusy'> & {
  submitLabel: string;
  /** Validates, stores and closes. A rejection is shown above the button, and the sheet stays open. */
  onSubmit(): Promise<void> | void;
};

export function FormSheet({ submitLabel, onSubmit, ...sheetProps }: FormSheetProps) {
  const { handleSubmit, isSubmitting, errorMessage } = useSubmission(onSubmit);
  const footer = (
    <>
      <Notice tone="error" message={errorMessage} />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={handleSubmit} />
    </>
  );
  return <Sheet {...sheetProps} isBusy={isSubmitting} footer={footer} />;
}
