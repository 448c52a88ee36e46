import { DEFAULT_SETTINGS, isValidSetting, type Settings } from '@tfm/core/settings';

import { defineRecord } from './record';

const NAMES = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

export const settingsRecord = defineRecord<Settings>({
  name: 'settings',
  initial: DEFAULT_SETTINGS,
  salvage: (stored) => {
    const given = stored as Record<keyof Settings, unknown>;
    const present = NAMES.filter((name) => name in given);
    const sound = present.filter((name) => isValidSetting(name, given[name]));
    return {
      value: {
        ...DEFAULT_SETTINGS,
        ...Object.fromEntries(sound.map((name) => [name, given[name]])),
      },
      whole: sound.length === present.length,
    };
  },
});

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  settingsRecord.use((settings) => settings[name]);

export const changeSettings = (change: Partial<Settings>): Promise<boolean> =>
  settingsRecord.update((settings) => ({ ...settings, ...change }));
