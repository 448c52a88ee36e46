import { connect } from 'node:net';

import apn, { type ResponseFailure } from '@parse/node-apn';
import { DAY_MS } from '@tfm/core/time';
import { LRUCache } from 'lru-cache';

import { causeOf } from '../cause';
import type { AppleSettings } from './apple-settings';
import type { Delivery, PushSender } from './sender';

const TOKEN_REFUSALS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const TOPIC_REFUSALS = ['BadTopic', 'TopicDisallowed'];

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
    if (status === 403 || TOPIC_REFUSALS.includes(reason)) keyRefused = true;
    const cause = response ? `the gateway answered ${status} ${reason}` : causeOf(error);
    return { outcome: 'failed', cause: cause.replaceAll(deviceToken, '[token]') };
  };

  return {
    reaches: (deviceToken) => !keyRefused && !refusedTokens.has(deviceToken),
    send: async (deviceToken, { id, channel, title, body, data }, lifeMs) => {
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        collapseId: id,
        // The gateway keeps real time, whatever this server's clock says.
        expiry: lifeMs > 0 ? Math.floor((Date.now() + lifeMs) / 1000) : 0,
        alert: { title, body },
        sound: 'default',
        ...(channel === 'danger' && { interruptionLevel: 'time-sensitive' }),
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
