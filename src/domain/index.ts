// The core rules, whose signatures stay stable. App code imports each from its own module.
export { calculateMaterial } from './calc/material';
export { parseNumber } from './calc/parseNumber';
export { computeCameraPose } from './guide/cameraPose';
export { measureEdge } from './guide/measureEdge';
export { mapPointToPhoto, mapPointToRectangle } from './guide/rectangleMapping';
export { judgeAngle, judgeLevel } from './measurement/judgment';
export { detectPlacement } from './measurement/placement';
export { computeReading } from './measurement/reading';
export { computeMeanUpVector, isReadingStable } from './measurement/samples';
export { decodeQrPayload } from './report/qr/decodeQrPayload';
