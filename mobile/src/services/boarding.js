import { invalidating, read } from './requests';

export const flags = () => read('/flags', ['flag']);
export const clearFlag = (id) => invalidating('flag')(`DELETE /flags/${id}`);

export const lookUpTicket = (code) => ({ call: `GET /tickets/${code}`, timeout: 2000 });
