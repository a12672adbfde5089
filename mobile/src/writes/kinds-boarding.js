export { checkIn } from './check-in';
export { closeSailing } from './close-sailing';
export { countHeads } from './count-heads';
export { linkVoucher, unlinkVoucher } from './link-voucher';
export { takeBackLeg } from './take-back-leg';
export { undoCheckIn } from './undo-check-in';
