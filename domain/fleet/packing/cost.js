/** The cost of leaving one guest out. It outweighs all moves together, so that seating comes first. */
export const LEFT_OUT = 1e11;

/** Guest-minutes away from the old time. With no gap, the party is left out. */
export const costOf = (party, gap) => party.size * (gap ? Math.abs(gap.at - party.at) : LEFT_OUT);
