import { boatIdOf, lastCheckin } from '#domain/boarding/aboard.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { isWalkUp } from '#domain/bookings/details.js';
import { boatOn } from '#domain/bookings/seats.js';
import { formatTimeOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import { setAboard, undoCheckin } from '@/hooks/boarding';
import { askIfAboard, leftText } from '@/hooks/booking-checks';
import { cancelWalkUp, setNoShow, withdrawWalkUp } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';

export const checkinText = ({ checkedInAt, memberName }, company) =>
  `Checked in at ${formatTimeOf(checkedInAt, company)} by ${memberName}`;

/**
 * One tap booked and boarded a walk-up, so its Undo also deals with the booking, as far as this
 * person may. Gives what will happen in `words`, and `settle(party)` to do it.
 */
function walkUpOutcome({ partySize }, { isOwnSale, owner }) {
  const words = `This also frees ${count(partySize, 'seat')}.`;
  if (isOwnSale) return { words, settle: withdrawWalkUp };
  if (owner) return { words, settle: cancelWalkUp };
  return {
    words: `Its ${count(partySize, 'seat stays', 'seats stay')} booked, as a no-show that an Owner can release.`,
    settle: (party) => setNoShow(party, true),
  };
}

/** Changes how many of a party are aboard, and asks first where a slip would falsify the log. */
export function useBoarding(party, departure) {
  const { member, company, owner } = useSession();
  const boat = boatOn(departure, boatIdOf(party));
  const last = lastCheckin(party);

  async function confirmCorrection(title, yes, consequence) {
    const doubts = [
      last.memberId !== member.id && `${checkinText(last, company)}.`,
      boat && hasLeft(boat) && `${leftText(boat, company)} with them on its list.`,
    ].filter(Boolean);
    const body = [...doubts, consequence].filter(Boolean).join(' ');
    return doubts.length === 0 || ask({ title, body, yes, danger: true });
  }

  return {
    async board(guests) {
      const agreed =
        guests < party.guestsAboard
          ? confirmCorrection(`Only ${guests} of ${party.guestName}’s party?`, 'Lower the count')
          : askIfAboard(boat, company, party.guestName);
      if (await agreed) await setAboard(party, guests);
    },

    async undo() {
      const emptiesWalkUp =
        isWalkUp(party) && party.status === 'confirmed' && party.checkins.length === 1;
      const walkUp = emptiesWalkUp
        ? walkUpOutcome(party, { isOwnSale: last.memberId === member.id, owner })
        : undefined;
      const title = walkUp ? 'Undo this walk-up?' : `Undo the check-in of ${party.guestName}?`;
      if (!(await confirmCorrection(title, 'Undo it', walkUp?.words))) return;
      await undoCheckin(party, last);
      await walkUp?.settle(party);
    },
  };
}
