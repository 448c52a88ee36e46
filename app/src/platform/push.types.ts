/** The system's own way for a server to reach a closed app. */
export interface SystemPush {
  /** Call it only with notification permission. Null if the system gives no token. */
  requestToken(): Promise<string | null>;
  /** The device's IANA zone, in which the server keeps its quiet hours. */
  timeZone(): string;
}
