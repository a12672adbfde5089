import pick from 'lodash/pick.js';
import { invalidating } from './requests';

const change = invalidating('departure');

export const create = (hold) => change('POST /holds', hold, hold.departureId);
export const createSeries = (series) => change('POST /hold-series', series, series.departureId);

export const release = (hold, { later = false } = {}) => ({
  kind: 'releaseHold',
  args: { hold: pick(hold, 'id', 'departureId', 'label'), later },
});
