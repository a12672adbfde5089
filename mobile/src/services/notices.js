import { invalidating, read } from './requests';

const change = invalidating('notice');

export const list = () => read('/notices', ['notice']);
export const deliver = () => change('POST /notices/deliver');
export const markRead = (ids) => change('POST /notices/read', { ids });
