import { useState } from 'react';

import { Field } from '@/components/common/Field';
import { JudgmentBadge } from '@/components/common/JudgmentBadge';
import { Fill, Row } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/overlay/FormSheet';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { SitePicker } from '@/components/save/SitePicker';
import { useSiteChoice } from '@/components/save/useSiteChoice';
import { checkPlumb } from '@/domain/guide/checkPlumb';
import { formatPlumbReading } from '@/domain/guide/formatGuideReadings';
import { listSaveWarnings } from '@/domain/guide/toolStatus';
import { SAVED_MESSAGES } from '@/domain/photo/plumbOutcome';
import { PHASE_LABELS, PHOTO_PHASES } from '@/domain/records/photoPhase';
import { useSavePhoto } from '@/hooks/usePhotos';
import { useSite } from '@/hooks/useSites';
import type { SavePhotoRequest } from '@/services/photo/savePhoto';
import { InvalidFormError } from '@/types/errors';
import type { SiteChoice } from '@/types/site';

const PHASE_OPTIONS = PHOTO_PHASES.map(value => ({ value, label: PHASE_LABELS[value] }));

type SavePhotoSheetProps = {
  draft: Omit<SavePhotoRequest, 'site' | 'phase'>;
  /** Called after the commit. */
  onSaved(): void;
  onClose(): void;
};

function SiteName({ siteId }: { siteId: string }) {
  return (
    <Field label="Site">
      <Text>{useSite(siteId).data?.name}</Text>
    </Field>
  );
}

export function SavePhotoSheet({ draft, onSaved, onClose }: SavePhotoSheetProps) {
  const { source, markup, geometry } = draft;
  const savedPhoto = source.type === 'saved' ? source.photo : null;
  const [phase, setPhase] = useState(savedPhoto?.phase ?? 'other');
  const siteChoice = useSiteChoice();
  const savePhoto = useSavePhoto();
  const { showToast } = useOverlayHost();
  const { reading } = checkPlumb(markup.guide.checkPlumb, geometry);

  async function handleSubmit() {
    const site: SiteChoice | null = savedPhoto
      ? { type: 'existing', id: savedPhoto.siteId }
      : siteChoice.validateChoice();
    if (!site) {
      throw new InvalidFormError();
    }
    const plumbOutcome = await savePhoto({ ...draft, site, phase });
    showToast({ message: SAVED_MESSAGES[plumbOutcome] });
    onClose();
    onSaved();
  }

  return (
    <FormSheet
      title="Save photo"
      submitLabel="Save"
      hasUnsavedChanges={siteChoice.hasTypedName}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {listSaveWarnings(markup.guide, geometry).map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {reading && (
        <Row>
          <Fill>
            <Text variant="heading">{formatPlumbReading(reading)}</Text>
          </Fill>
          <JudgmentBadge judgment={reading.result.judgment} />
        </Row>
      )}
      {savedPhoto ? <SiteName siteId={savedPhoto.siteId} /> : <SitePicker state={siteChoice} />}
      <Field label="Phase">
        <SegmentedControl label="Phase" options={PHASE_OPTIONS} value={phase} onChange={setPhase} />
      </Field>
    </FormSheet>
  );
}
