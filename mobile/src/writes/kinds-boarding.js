export { checkIn } from './check-in';
export { countHeads } from './count-heads';
export { undoCheckIn } from './undo-check-in';
