export const IMPORT_LIMITS = { rows: 20_000, columns: 200, megabytes: 10, unpackedMegabytes: 100 };

export const OUTCOMES = ['new', 'changed', 'cancelled', 'unchanged', 'skipped', 'problem'];

/** What a column can hold. Several columns can share a field marked `adds`. */
export const IMPORT_FIELDS = {
  date: { label: 'Date' },
  time: { label: 'Time' },
  activity: { label: 'Activity' },
  guestName: { label: 'Guest name' },
  firstName: { label: 'First name' },
  lastName: { label: 'Last name' },
  partySize: { label: 'Party size' },
  adults: { label: 'Adults', adds: true },
  children: { label: 'Children', adds: true },
  infants: { label: 'Infants', adds: true },
  guestEmail: { label: 'Email' },
  guestPhone: { label: 'Phone' },
  reference: { label: 'Reference' },
  status: { label: 'Status' },
  cancelled: { label: 'Cancelled, yes or no' },
  source: { label: 'Source' },
  pickup: { label: 'Pickup' },
  guestNames: { label: 'Other guests' },
  notes: { label: 'Notes', adds: true },
  boat: { label: 'Boat' },
  tripBoats: { label: 'Trip boats' },
  meetingPoint: { label: 'Trip meeting point' },
  private: { label: 'Private trip' },
  partyKey: { label: 'Party key' },
};

/** The last column of a file of problems, which is ignored when the mended file comes back. */
export const PROBLEM_HEADER = 'Problem';

const NEEDED = {
  'the date': ['date'],
  'the guest’s name': ['guestName', 'firstName', 'lastName'],
  'the party size': ['partySize', 'adults'],
};

/** In words, what no booking can do without and none of these fields gives. */
export const missingFields = (fields) =>
  Object.keys(NEEDED).filter((need) => !NEEDED[need].some((field) => fields.includes(field)));

/** Gives a column a field, taking it from the column that had it unless several can share it. */
export const withField = (fields, column, field) =>
  fields.map((other, index) => {
    if (index === column) return field;
    return other === field && !IMPORT_FIELDS[field]?.adds ? null : other;
  });
