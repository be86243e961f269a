import { clampValue, roundToTenth } from '@/domain/math/numbers';

const MAX_ZOOM = 8;
const ZOOM_STEPS = [1, 2, 4];

export function listZoomSteps(deviceMaxZoom: number): number[] {
  return ZOOM_STEPS.filter(step => step <= deviceMaxZoom);
}

/** Rounds `zoom` to a tenth, from 1 to the lower of `deviceMaxZoom` and 8. */
export function clampZoom(zoom: number, deviceMaxZoom: number): number {
  return clampValue(roundToTenth(zoom), 1, Math.min(deviceMaxZoom, MAX_ZOOM));
}
