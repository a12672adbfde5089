import sumBy from 'lodash/sumBy.js';
import { guestsIn } from '#domain/fleet/reseating.js';
import { count } from '#domain/words.js';
import { ask, toast } from '@/hooks/feedback';

/** Each boat that a plan gives something to, with the parties, holds and crew that come aboard. */
export function arrivalsOf(plan) {
  const to = (boat, list) => list.filter(({ boatId }) => boatId === boat.boatId);
  return plan.boats
    .map((boat) => {
      const crew = to(boat, plan.crew);
      const hasCaptain = Boolean(boat.captainId) || crew.some(({ post }) => post === 'captain');
      return {
        boat,
        parties: to(boat, plan.moves),
        holds: to(boat, plan.holdMoves),
        crew,
        hasCaptain,
      };
    })
    .filter(({ boat, parties, holds }) => boat.spare || parties.length + holds.length > 0);
}

export const heldSeats = (holds) => count(sumBy(holds, 'seatsLeft'), 'held seat');

/** Asks about anyone aboard, and then does `work`. Gives whether it was done. */
export async function confirmReseating(plans, preview, work) {
  const aboard = sumBy(plans, 'guestsAboard');
  const question = {
    title: `${count(aboard, 'guest is', 'guests are')} aboard`,
    body: 'They will be logged as stepped off, and check in again on their new boat.',
    yes: 'They have stepped off',
  };
  if (aboard > 0 && !(await ask(question))) return false;
  await work().catch((error) => {
    preview.retry();
    throw error;
  });
  toast(`${count(guestsIn(plans.flatMap(({ moves }) => moves)), 'guest')} reseated`);
  return true;
}
