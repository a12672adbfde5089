import { boatIdOf, lastCheckin } from '#domain/boarding/aboard.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { isWalkUp } from '#domain/bookings/details.js';
import { boatOn } from '#domain/bookings/seats.js';
import { formatTimeOf } from '#domain/time.js';
import { setAboard, undoCheckin } from '@/hooks/boarding';
import { undoWalkUp } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';

export const checkinText = ({ checkedInAt, memberName }, company) =>
  `Checked in at ${formatTimeOf(checkedInAt, company)} by ${memberName}`;

export const leftText = (boat, company) =>
  `${boat.name} left at ${formatTimeOf(boat.castOffAt, company)}`;

/** True for a boat at the jetty. For one that has left, only if the person says that `who` sailed. */
export const confirmAboard = async (who, boat, company) =>
  !hasLeft(boat) ||
  ask({
    title: leftText(boat, company),
    body: `Check in ${who} only if they sailed with it.`,
    yes: 'They are aboard',
  });

/** Changes how many of a party are aboard, and asks first where a slip would falsify the log. */
export function useBoarding(party, departure) {
  const { member, company } = useSession();
  const boat = boatOn(departure, boatIdOf(party));
  const last = lastCheckin(party);

  async function confirmCorrection(title, yes) {
    const doubts = [
      last.memberId !== member.id && `${checkinText(last, company)}.`,
      boat && hasLeft(boat) && `${leftText(boat, company)} with them on its list.`,
    ].filter(Boolean);
    return doubts.length === 0 || ask({ title, body: doubts.join(' '), yes, danger: true });
  }

  return {
    async board(guests) {
      const agreed =
        guests < party.guestsAboard
          ? confirmCorrection(`Only ${guests} of ${party.guestName}’s party?`, 'Lower the count')
          : confirmAboard(party.guestName, boat, company);
      if (await agreed) await setAboard(party, guests);
    },

    async undo() {
      if (!(await confirmCorrection(`Undo the check-in of ${party.guestName}?`, 'Undo it'))) return;
      await undoCheckin(party, last);
      // One tap booked and boarded a walk-up, so one Undo frees its seats too.
      if (isWalkUp(party) && party.checkins.length === 1 && last.memberId === member.id)
        await undoWalkUp(party);
    },
  };
}
