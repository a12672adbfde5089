import { read } from './requests';

export const search = (typed) =>
  read(`/bookings?q=${encodeURIComponent(typed)}`, ['booking', 'departure'], { memoryOnly: true });

export const history = ({ id, departureId }) =>
  read(`/bookings/${id}/history`, ['booking'], { departureId, memoryOnly: true });
