/** Takes `{ memberId, weekdays }`. */
export const weeklyDaysOff = {
  request: ({ memberId, ...body }) => ({ call: `PUT /members/${memberId}/weekly-days-off`, body }),
  invalidates: () => [{ topic: 'member' }],
  subjects: ({ memberId }) => [memberId],
  described: () => 'Set regular days off',
  applied: {
    members: (members, { memberId, weekdays }) =>
      members.map((each) => (each.id === memberId ? { ...each, weeklyDaysOff: weekdays } : each)),
  },
};
