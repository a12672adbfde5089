export { book } from './book';
export { editBooking } from './edit-booking';
export { editParty } from './edit-party';
export { noShow } from './no-show';
export { releaseHold } from './release-hold';
export { releaseSeats } from './release-seats';
export { withdrawBooking } from './withdraw-booking';
