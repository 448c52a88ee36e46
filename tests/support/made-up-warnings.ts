import { createFormat } from '@tfm/core/format';
import type { Warning } from '@tfm/core/schemas/warnings';
import { DEFAULT_SETTINGS, type Language } from '@tfm/core/settings';

export const iso = (time: string, day = 15) => `2026-11-${day}T${time}:00+08:00`;
export const at = (time: string, day = 15) => Date.parse(iso(time, day));

export const DINGALAN = { id: '0307705000', name: 'Dingalan', province: 'Aurora' };
export const BALER = { id: '0307701000', name: 'Baler', province: 'Aurora' };
export const MATI = { id: '1102509000', name: 'Mati', province: 'Davao Oriental' };

/** Issued at 2 PM for Dingalan, to be followed at 5 PM. */
export const warning = (fields: Partial<Warning>): Warning => ({
  id: JSON.stringify(fields),
  sourceId: 'rainfall-warnings-nlprsd',
  product: 'rainfall-warning',
  label: 'Orange rainfall warning',
  severity: 'severe',
  state: 'in-force',
  issuedAt: iso('14:00'),
  validFrom: iso('14:00'),
  validTo: iso('17:00'),
  townIds: [DINGALAN.id],
  unmatched: [],
  text: 'ORANGE WARNING: Aurora(Dingalan)',
  ...fields,
});

export const signal = (level: number, fields: Partial<Warning> = {}) =>
  warning({
    sourceId: 'cyclone-bulletins',
    product: 'wind-signal',
    label: `Signal No. ${level}`,
    severity: (['minor', 'moderate', 'severe', 'extreme', 'extreme'] as const)[level - 1],
    signal: level,
    typhoonId: 'storm',
    text: 'The southern portion of Aurora (Dingalan)',
    ...fields,
  });

export const speakerAt = (time: string, language: Language = 'en') => ({
  language,
  format: createFormat(language, DEFAULT_SETTINGS),
  nowMs: at(time),
});
