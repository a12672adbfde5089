import { applyWrites } from '@/writes';
import { SEAT_TOPICS } from './departures';
import { invalidating, read } from './requests';

const change = invalidating('boat');
const upkeep = invalidating('upkeep');
const reseatingPath = ({ departureId, boatId }) =>
  `/departures/${departureId}/boats/${boatId}/reseating`;

export const boats = () => read('/boats', ['boat', 'member']);
export const boatUse = (id) => read(`/boats/${id}`, SEAT_TOPICS);
export const comingTrips = (id, after) =>
  read(`/boats/${id}/coming-trips${after ? `?after=${after}` : ''}`, SEAT_TOPICS);
export const logbook = (id, before) =>
  read(`/boats/${id}/logbook${before ? `?before=${before}` : ''}`, SEAT_TOPICS);
export const saveBoat = (id, body) => change(id ? `PATCH /boats/${id}` : 'POST /boats', body);
export const deleteBoat = (id) => change(`DELETE /boats/${id}`);
export const setUsualCrew = (id, body) => change(`PUT /boats/${id}/usual-crew`, body);

export const downtimes = () => read('/downtimes', ['boat']);
export const strandedBoats = () => read('/stranded-boats', SEAT_TOPICS);
export const strandedTrips = (boatId) =>
  read(`/stranded-trips${boatId ? `?boatId=${boatId}` : ''}`, SEAT_TOPICS);
export const addDowntime = (body) => change('POST /downtimes', body);
export const endDowntime = (id) => change(`POST /downtimes/${id}/end`);

export const reseating = (place, replacementId) =>
  read(
    reseatingPath(place) + (replacementId ? `?replacementId=${replacementId}` : ''),
    SEAT_TOPICS,
    { departureId: place.departureId, memoryOnly: true },
  );
export const reseat = (place, body) =>
  invalidating('departure')(`POST ${reseatingPath(place)}`, body, place.departureId);

export const boatReseating = (id) =>
  read(`/boats/${id}/reseating`, [...SEAT_TOPICS, 'upkeep'], { memoryOnly: true });
export const reseatBoat = (id, trips) =>
  invalidating('departure')(`POST /boats/${id}/reseating`, { trips });

export const faults = () =>
  read('/faults', ['upkeep'], { overlay: (list, writes) => applyWrites('faults', list, writes) });
export const resolveFault = (id) => upkeep(`POST /faults/${id}/resolve`);

export const datedItems = () => read('/dated-items', ['upkeep', 'member']);
export const doneItems = ({ boatId, memberId }) =>
  read(`${boatId ? `/boats/${boatId}` : `/members/${memberId}`}/done-items`, ['upkeep']);
export const saveDatedItem = (id, body) =>
  upkeep(id ? `PATCH /dated-items/${id}` : 'POST /dated-items', body);
export const markItemDone = (id) => upkeep(`POST /dated-items/${id}/done`);
export const deleteDatedItem = (id) => upkeep(`DELETE /dated-items/${id}`);
