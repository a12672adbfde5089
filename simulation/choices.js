/**
 * @typedef {object} Scene What an action is done with. An action gives nothing if it found nobody
 *   to do it to, and does only what the device's screens would offer.
 * @property {object} phone
 * @property {object} manifest One trip, as that phone shows it.
 * @property {object[]} trips Those that people are dealing with just now.
 * @property {object} tally
 * @property {object} random
 */

export const identityOf = (phone) => phone.device.state.getState().identity;

/** Makes an action that is done to any one of `choicesIn(scene)`. */
export const withAny = (choicesIn, act) => async (scene) => {
  const chosen = scene.random.pick(choicesIn(scene));
  return chosen && (await act(scene, chosen)) !== false;
};

export const withParty = (suits, act) =>
  withAny(
    (scene) => scene.manifest.bookings.filter((party) => !party.refusal && suits(party, scene)),
    act,
  );
