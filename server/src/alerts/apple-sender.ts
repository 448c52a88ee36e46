import { connect } from 'node:net';

import apn, { type ResponseFailure } from '@parse/node-apn';
import { noticeIdOf } from '@tfm/core/alerts/notice';
import { PUSH_GRACE_MS } from '@tfm/core/alerts/plan';
import { DAY_MS } from '@tfm/core/time';
import { LRUCache } from 'lru-cache';

import { causeOf } from '../cause';
import type { AppleSettings } from './apple-settings';
import type { Delivery, PushSender } from './sender';
import { SWEEP_EVERY_MS } from './sweep';

/** A push leaves up to one sweep after it falls due, and must expire before the phone steps in. */
const PUSH_LIFE_MS = PUSH_GRACE_MS - SWEEP_EVERY_MS;

const TOKEN_REFUSALS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const KEY_REFUSALS = ['InvalidProviderToken', 'BadTopic', 'TopicDisallowed'];

/** Sends through Apple's push gateway. It connects at the first push. */
export const createAppleSender = ({ gateway, topic, ...token }: AppleSettings): PushSender => {
  const plain = gateway.protocol === 'http:';
  const port = Number(gateway.port) || (plain ? 80 : 443);
  const provider = new apn.Provider({
    token,
    address: gateway.host,
    port,
    // The library passes its options on to http2.connect, and by itself speaks only TLS.
    ...(plain && { createConnection: () => connect(port, gateway.hostname.replace(/[[\]]/g, '')) }),
  });
  // Such as a development build's token at the production gateway, which its phone keeps posting.
  const refusedTokens = new LRUCache<string, true>({ max: 10_000, ttl: 7 * DAY_MS });
  let keyRefused = false;

  const judge = (deviceToken: string, { status, response, error }: ResponseFailure): Delivery => {
    const reason = response?.reason ?? '';
    if (status === 410) return { outcome: 'dead-token' };
    if (TOKEN_REFUSALS.includes(reason)) {
      refusedTokens.set(deviceToken, true);
      return { outcome: 'dead-token' };
    }
    if (KEY_REFUSALS.includes(reason)) keyRefused = true;
    const cause = response ? `the gateway answered ${status} ${reason}` : causeOf(error);
    return { outcome: 'failed', cause: cause.replaceAll(deviceToken, '[token]') };
  };

  return {
    reaches: (deviceToken) => !keyRefused && !refusedTokens.has(deviceToken),
    send: async (deviceToken, { title, body, data }) => {
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        collapseId: noticeIdOf(data.key),
        // The gateway keeps real time, whatever this server's clock says.
        expiry: Math.floor((Date.now() + PUSH_LIFE_MS) / 1000),
        alert: { title, body },
        sound: 'default',
        payload: { ...data },
      });
      const [failure] = (await provider.send(notification, deviceToken)).failed;
      if (failure) return judge(deviceToken, failure);
      keyRefused = false;
      return { outcome: 'sent' };
    },
    close: () => provider.shutdown(),
  };
};
