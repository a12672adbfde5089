export const MOST_WRITES_IN_A_BATCH = 200;
export const MOST_READS_IN_A_BATCH = 60;
export const MOST_BOOKINGS_CHECKED = 1000;

/** For how long after a removal the member's device can still hand over its work. */
export const HANDOVER_DAYS = 7;
