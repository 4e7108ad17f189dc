import { refusal } from './client';

export const WRONG_CODE = refusal(422, 'wrong_code', 'code');
export const accept = (user, code) => user.send('POST', '/invites/accept', { code });
export const remove = (owner, { member }) => owner.send('DELETE', `/members/${member.id}`);
export const setRole = (owner, { member }, role) => owner.send('POST', `/members/${member.id}/role`, { role });
export const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
