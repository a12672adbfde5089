export { book } from './book';
export { editBooking } from './edit-booking';
export { noShow } from './no-show';
export { releaseSeats } from './release-seats';
