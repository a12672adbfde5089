import { isRough } from '#domain/departures/weather.js';

/** The flag is advice, so a source that fails stops nothing and leaves the flag as it was. */
export const looksRough = ({ weather, log }, { companyId, startAt, endAt, weatherFlag = false }) =>
  weather.forecast({ companyId, startAt, endAt }).then(isRough, (err) => {
    log.warn({ err }, 'The weather source did not answer');
    return weatherFlag;
  });

/** A trip that is about to be saved at these times, with what the source says of them. */
export const withForecast = async ({ deps, company }, trip) => ({
  ...trip,
  looksRough: await looksRough(deps, {
    companyId: company.id,
    startAt: trip.startAt,
    endAt: trip.endAt,
  }),
});
