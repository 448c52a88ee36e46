import { type Warning, warningSchema } from '@tfm/core/schemas/warnings';
import { TOWNS } from '@tfm/server/places/towns';

import type { Stack } from './stack';

const townsOf = ({ townIds }: Warning) => TOWNS.filter(({ id }) => townIds.includes(id));

export const townNamesOf = (warning: Warning) =>
  townsOf(warning)
    .map(({ name }) => name)
    .sort();

export const provincesOf = (warning: Warning) =>
  [...new Set(townsOf(warning).map(({ province }) => province))].sort();

/** Polls one source, and gives its part of `/warnings`. */
export const warningsAfterPoll = async (stack: Stack, sourceId: string) => {
  const waitMs = await stack.server.scheduler.poll(sourceId);
  const response = await stack.get('/warnings');
  const all = response.status === 503 ? null : warningSchema.array().parse(await response.json());
  const warnings = all?.filter((warning) => warning.sourceId === sourceId) ?? [];
  return {
    warnings,
    /** As `Capiz in-force`, with a question mark where its time is in doubt. */
    lines: warnings.map((one) => `${provincesOf(one)} ${one.state}${one.timeInDoubt ? '?' : ''}`),
    isUnread: !all || !!response.headers.get('x-unread-sources')?.split(',').includes(sourceId),
    waitMs,
  };
};
