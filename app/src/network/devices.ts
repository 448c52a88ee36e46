import type { Device, Registration } from '@tfm/core/schemas/devices';

import type { Sending } from './exchange';
import { request } from './request';

const withBody = (method: string, body: object): Sending => ({
  method,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});

export const postDevice = (device: Device): Promise<Registration> =>
  request('/devices', (reply) => reply.json<Registration>(), withBody('POST', device));

export const deleteDevice = (token: string): Promise<void> =>
  request('/devices', () => undefined, withBody('DELETE', { token }));
