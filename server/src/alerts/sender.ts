import type { AlertNotice } from '@tfm/core/alerts/notice';

export type Delivery =
  | { outcome: 'sent' }
  /** The token will never work again. */
  | { outcome: 'dead-token' }
  /** Worth another try. The cause is logged, so it must not hold the token. */
  | { outcome: 'failed'; cause: string };

/** One way of reaching a closed app. */
export interface PushSender {
  /** False once the gateway has refused the token or our key: the phone must then check for itself. */
  reaches(token: string): boolean;
  /** Never rejects. `lifeMs` is how long it may wait for a phone that is out of reach. */
  send(token: string, notice: AlertNotice, lifeMs: number): Promise<Delivery>;
  close(): Promise<void>;
}
