import { useState } from 'react';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { createSlopeDraft, type SlopeDraft } from '@/domain/calc/parseSlope';
import { parseTarget, type TargetContext } from '@/domain/target/target';
import { parseThreshold, proposeThreshold } from '@/domain/target/threshold';
import { useSettings } from '@/hooks/useSettings';
import type { Settings } from '@/types/settings';

const SETTING_NAMES = { angle: 'targetDeg', upright: 'uprightTargetDeg' } as const;

/** The state of the target editor. `changes` is null while a field is empty or invalid. */
export function useTargetDraft(context: TargetContext) {
  const settings = useSettings();
  const settingName = SETTING_NAMES[context];
  const storedTargetDeg = settings[settingName];
  const [hasTarget, setHasTarget] = useState(storedTargetDeg !== null);
  const [editedSlope, setEditedSlope] = useState<SlopeDraft | null>(null);
  const [editedThresholdText, setThresholdText] = useState<string | null>(null);

  const slope =
    editedSlope ?? createSlopeDraft(String(storedTargetDeg ?? DEFAULT_SETTINGS[settingName]));
  const parsedTarget = parseTarget(slope, context);
  const targetDeg = hasTarget ? parsedTarget.value : null;

  // The proposal is the default for a newly typed target, until the user types a threshold.
  const proposedDeg =
    editedSlope && editedThresholdText === null
      ? proposeThreshold(targetDeg, settings.thresholdDeg)
      : null;
  const thresholdText = editedThresholdText ?? String(proposedDeg ?? settings.thresholdDeg);
  const thresholdDeg = parseThreshold(thresholdText).value;

  const isTargetMissing = hasTarget && targetDeg === null;
  const changes: Partial<Settings> | null =
    isTargetMissing || thresholdDeg === null ? null : { [settingName]: targetDeg, thresholdDeg };

  function setSlope(nextSlope: SlopeDraft) {
    // The stored target is in degrees, and must not be reinterpreted in another unit.
    const isStoredText = editedSlope === null && nextSlope.text === slope.text;
    if (!isStoredText) {
      setEditedSlope(nextSlope);
    } else if (nextSlope.unit !== slope.unit) {
      setEditedSlope({ ...nextSlope, text: '' });
    }
  }

  return {
    hasTarget,
    slope,
    targetDeg,
    targetError: parsedTarget.error,
    thresholdText,
    thresholdDeg,
    isThresholdProposed: proposedDeg !== null,
    changes,
    hasChanges:
      isTargetMissing || targetDeg !== storedTargetDeg || thresholdDeg !== settings.thresholdDeg,
    setHasTarget,
    setSlope,
    setThresholdText,
  };
}
