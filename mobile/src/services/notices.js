import { applyWrites } from '@/writes';
import { invalidating, read } from './requests';

const overlay = (notices, writes) => applyWrites('notices', notices, writes);

export const list = () => read('/notices', ['notice'], { overlay });
export const deliver = () => invalidating('notice')('POST /notices/deliver');
