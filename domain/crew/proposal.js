import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import { needsCrew, obstacles } from './warnings.js';
import { activePeople, addDuty, buildRoster, canSkipper, crewOf, minutesWorked } from './roster.js';
import { overlaps } from '../time.js';

const POSTS = ['captain', 'deckhand'];

// Captains are kept for the wheel, and Owners for the office, while anyone else is free.
const ROLE_ORDER = { deckhand: 0, captain: 1, owner: 2 };

const REASONS = {
  unavailable: 'unavailable',
  overlap: 'on another trip',
  certificate: 'with an expired certificate',
  held_back: 'held back because a boat at that time has no captain',
};

function openPlaces({ boat, post }) {
  if (post === 'captain') return boat.captainId ? 0 : 1;
  return Math.max(0, boat.minCrew - 1 - boat.deckhandIds.length);
}

export const hasEmptyPlace = ({ boat }) => POSTS.some((post) => openPlaces({ boat, post }) > 0);

/** A working copy of a rota, to which people are added without conflict. */
function startDraft(rota, fleet) {
  const copy = (boat) => ({ ...boat, deckhandIds: [...boat.deckhandIds] });
  const departures = rota.departures.map((trip) => ({ ...trip, boats: trip.boats.map(copy) }));
  const people = activePeople(buildRoster({ ...rota, departures }));
  const duties = departures
    .flatMap((trip) => trip.boats.map((boat) => ({ trip, boat })))
    .filter(needsCrew);
  const assignments = [];

  const candidates = ({ boat, post }) =>
    people.filter(
      (person) => !crewOf(boat).includes(person.id) && (post === 'deckhand' || canSkipper(person)),
    );

  function usualCrew(place) {
    const { usualCaptainId, usualDeckhandIds } = fleet.find(({ id }) => id === place.boat.boatId);
    const ids = place.post === 'captain' ? [usualCaptainId] : usualDeckhandIds;
    return candidates(place).filter((person) => ids.includes(person.id));
  }

  function assign(person, { trip, boat, post }) {
    if (post === 'captain') boat.captainId = person.id;
    else boat.deckhandIds.push(person.id);
    addDuty(person, { trip, boat });
    assignments.push({ departureId: trip.id, boatId: boat.boatId, memberId: person.id, post });
  }

  return { duties, assignments, candidates, usualCrew, assign };
}

/** Puts their usual crew, where free, on the boats for which `isNew({ trip, boat })` holds. */
export function assignUsualCrew(rota, fleet, isNew) {
  const draft = startDraft(rota, fleet);
  for (const post of POSTS) {
    for (const duty of draft.duties.filter(isNew)) {
      const place = { ...duty, post };
      const free = draft.usualCrew(place).filter((person) => !obstacles(person, place).length);
      for (const person of free) draft.assign(person, place);
    }
  }
  return draft.assignments;
}

/** 0 for someone already on this boat that day, 1 if on none, 2 if it means changing boats. */
function boatChange(person, { trip, boat }) {
  const thatDay = person.duties.filter((duty) => duty.trip.date === trip.date);
  if (thatDay.length === 0) return 1;
  return thatDay.some((duty) => duty.boat.boatId === boat.boatId) ? 0 : 2;
}

function explainGap(place, hindrances) {
  const reasons = Object.entries(countBy(hindrances)).map(([kind, n]) => `${n} ${REASONS[kind]}`);
  const nobody =
    place.post === 'captain' ? 'Nobody else can skipper' : 'There is nobody else in the crew';
  return {
    departureId: place.trip.id,
    boatId: place.boat.boatId,
    post: place.post,
    places: openPlaces(place),
    reason: reasons.length ? `Nobody is free: ${reasons.join(', ')}` : nobody,
  };
}

/** Proposes people for the empty places on trips that leave in a range of dates and are not over. */
export function proposeCrew(rota, fleet, { from, to, now }) {
  const draft = startDraft(rota, fleet);
  const wanted = draft.duties.filter(
    ({ trip }) => trip.date >= from && trip.date <= to && trip.endAt > now,
  );

  const gaps = POSTS.flatMap((post) => {
    const places = wanted.map((duty) => ({ ...duty, post }));
    const captainless =
      post === 'deckhand' ? draft.duties.filter(({ boat }) => !boat.captainId) : [];

    function hindrance(person, place) {
      const [obstacle] = obstacles(person, place);
      if (obstacle) return obstacle.kind;
      const needed =
        canSkipper(person) && captainless.some(({ trip }) => overlaps(trip, place.trip));
      return needed ? 'held_back' : null;
    }

    // Usual crew go first on every trip, or another boat would take them.
    for (const chooseFrom of [draft.usualCrew, draft.candidates]) {
      for (const place of places.filter(openPlaces)) {
        const bestFirst = sortBy(
          chooseFrom(place).filter((person) => !hindrance(person, place)),
          (person) => ROLE_ORDER[person.role],
          (person) => boatChange(person, place),
          (person) => minutesWorked(person, { from, to }),
        );
        for (const person of bestFirst.slice(0, openPlaces(place))) draft.assign(person, place);
      }
    }

    return places.filter(openPlaces).map((place) =>
      explainGap(
        place,
        draft.candidates(place).map((person) => hindrance(person, place)),
      ),
    );
  });

  return { assignments: draft.assignments, gaps };
}
