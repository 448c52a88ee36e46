/** `copied` is a browser with no share sheet, where text goes to the clipboard. */
export type ShareOutcome = 'handed-over' | 'copied';

/** Each resolves also when the user dismisses the sheet, and rejects if it could not open. */
export interface Sharing {
  picture(uri: string, text: string): Promise<ShareOutcome>;
  text(text: string): Promise<ShareOutcome>;
}
