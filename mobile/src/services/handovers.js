import { invalidating, read } from './requests';

const change = invalidating('handover');

export const list = () => read('/handovers', ['handover']);
export const accept = (id) => change(`POST /handovers/${id}/accept`);
export const dismiss = (id) => change(`DELETE /handovers/${id}`);
