import { invalidating, read } from './requests';

const change = invalidating('activity');

export const list = () => read('/activities', ['activity', 'boat']);
export const save = (id, body) => change(id ? `PATCH /activities/${id}` : 'POST /activities', body);
