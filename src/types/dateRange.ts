/** A calendar day in the phone's time zone, as "2027-01-07". Text order is date order. */
export type LocalDay = string;

/** Whole local days, both ends included. A null end is open. */
export type DateRange = { startDay: LocalDay | null; endDay: LocalDay | null };
