/** Takes `{ id, told, guestName, memberName }`, where `id` is that of a row among the guests to tell. */
export const markTold = {
  request: ({ id, told }) => ({ call: `PUT /guests-to-tell/${id}`, body: { told } }),
  invalidates: () => [{ topic: 'telling' }],
  subjects: ({ id }) => [id],
  described: ({ told, guestName }) => `Mark as ${told ? 'told' : 'not told'}: ${guestName}`,
  applied: {
    guestsToTell(list, { id, told, memberName }) {
      const guest = list.guests.find((each) => each.id === id);
      if (!guest || guest.email === 'sent') return list;
      const ticked = { ...guest, told, toldBy: told ? memberName : null };
      return {
        ...list,
        untold: list.untold + guest.told - told,
        guests: list.guests.map((each) => (each === guest ? ticked : each)),
      };
    },
  },
};
