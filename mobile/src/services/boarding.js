// The writes here are queued, so their shapes are stored on devices and later releases must read them.
import { LEG_NAMES } from '#domain/boarding/manifest-text.js';
import { invalidating, read } from './requests';

export const flags = () => read('/flags', ['flag']);
export const clearFlag = (id) => invalidating('flag')(`DELETE /flags/${id}`);

export const lookUpTicket = (code) => ({ call: `GET /tickets/${code}`, timeout: 2000 });

export function checkIn(party, { id, member, checkedInAt, guests, replaces }) {
  const { id: bookingId, departureId, boatId, guestName } = party;
  const topUp = party.guestsAboard > 0;
  const body = {
    id,
    bookingId,
    departureId,
    boatId,
    guestName,
    guests,
    checkedInAt,
    admitted: true,
    topUp,
    replaces,
  };
  return {
    ...invalidating('booking')('POST /checkins', body, departureId),
    kind: 'checkin',
    label: `Check in ${guestName}, ${guests} of ${party.partySize}`,
    checkin: { id, guests, checkedInAt, memberId: member.id, memberName: member.name },
  };
}

export const undoCheckin = (party, checkinId) => ({
  ...invalidating('booking')(`DELETE /checkins/${checkinId}`, undefined, party.departureId),
  kind: 'undo',
  label: `Undo the check-in of ${party.guestName}`,
  bookingId: party.id,
  checkinId,
});

export const countHeads = ({ departure, boat, member }, body) => ({
  ...invalidating('departure')(
    `POST /departures/${departure.id}/boats/${boat.boatId}/head-counts`,
    body,
    departure.id,
  ),
  kind: 'count',
  label: `${LEG_NAMES[body.leg]}: ${boat.name}`,
  headCount: { ...body, boatId: boat.boatId, memberName: member.name },
});
