/** One record of each kind, newest first, with 12 records omitted. */
export const EXAMPLE_PAYLOAD = [
  'SITE:Tanaka house|M:level,0.3/-1.2,NG,2027-01-07T09:30+09:00',
  'angle,21.8,OK,2027-01-07T09:12+09:00',
  'calc,33.06 m²,NONE,2027-01-06T16:05+09:00',
  '…+12 more',
].join(';');
