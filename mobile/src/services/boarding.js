import { invalidating, read } from './requests';

export const flags = () => read('/flags', ['flag']);
export const clearFlag = (id) => invalidating('flag')(`DELETE /flags/${id}`);

export const atSea = () => read('/at-sea', ['sailing', 'departure', 'boat']);

export const findTickets = (code) => ({
  call: `GET /tickets?code=${encodeURIComponent(code)}`,
  timeout: 2000,
});
