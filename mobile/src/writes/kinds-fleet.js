export { clearDaysOff } from './clear-days-off';
export { markDaysOff } from './mark-days-off';
export { reportFault } from './report-fault';
export { weeklyDaysOff } from './weekly-days-off';
