import unionBy from 'lodash/unionBy.js';

/** Takes `{ id, boatId, description, canSail, reportedAt, memberName }`. */
export const reportFault = {
  request: ({ memberName, ...body }) => ({ call: 'POST /faults', body }),
  invalidates: () => [{ topic: 'upkeep' }],
  subjects: ({ id }) => [id],
  described: ({ description }) => `Report a fault: ${description}`,
  applied: {
    faults: (faults, fault, { state }) =>
      unionBy(faults, [{ ...fault, pending: state === 'waiting' }], 'id'),
  },
};
