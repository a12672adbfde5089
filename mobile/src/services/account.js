import { invalidating, read } from './requests';

const request = invalidating();
const change = invalidating('company');

export const session = () => read('/session', ['company', 'member']);
export const usage = () => read('/usage', ['booking', 'boat', 'activity']);
export const backupStatus = () => read('/backups', []);

export const serverFacts = () => request('GET /server');
export const company = () => request('GET /company');
export const timeZones = () => request('GET /time-zones');
export const enter = (way, body) => request(`POST /auth/${way}`, body);
export const askForResetCode = (body) => request('POST /auth/reset-code', body);
export const giveResetCode = (memberId) => request(`POST /members/${memberId}/reset-code`);
export const changePassword = (body) => request('PUT /me/password', body);
export const savePushToken = (pushToken) => request('PATCH /me', { pushToken });
export const askForDeletion = () => request('POST /me/deletion-request');
export const deleteAccount = (body) => ({ ...request('DELETE /account', body), timeout: 120_000 });

export const editCompany = (body) => change('PATCH /company', body);
export const reportEntitlement = (body) => change('PUT /entitlement', body);
export const setPublicLink = (enabled) => change('PUT /public-link', { enabled });
export const regeneratePublicLink = () => change('POST /public-link/regenerate');
