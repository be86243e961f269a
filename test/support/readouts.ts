import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { computeReadout } from '@/domain/measurement/readout';

export function buildReadoutOptions(overrides = {}) {
  return { ...DEFAULT_SETTINGS, mode: 'angle', uprightFace: null, calibrations: [], ...overrides };
}

export function buildReadout(upVector, optionOverrides, displayed) {
  return computeReadout(upVector, buildReadoutOptions(optionOverrides), displayed);
}
