import type { Device, Registration } from '@tfm/core/schemas/devices';

import { request } from './request';

const withBody = (method: string, body: object): RequestInit => ({
  method,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});

export const postDevice = (device: Device): Promise<Registration> =>
  request('/devices', (response) => response.json(), withBody('POST', device));

export const deleteDevice = (token: string): Promise<void> =>
  request('/devices', async () => undefined, withBody('DELETE', { token }));
