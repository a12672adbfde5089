/**
 * A WeatherSource has `live`, which says whether it is a real forecast, and
 * `forecast({ companyId, startAt, endAt })`, which gives the worst `{ gustKmh, waveM }` in that span.
 * This one gives the fixed values of the settings.
 */
export const localWeather = ({ WEATHER_GUST_KMH, WEATHER_WAVE_M }) => ({
  live: false,
  forecast: async () => ({ gustKmh: WEATHER_GUST_KMH, waveM: WEATHER_WAVE_M }),
});
