import AsyncStorage from '@react-native-async-storage/async-storage';

import { defineRecord, loadRecords, salvageList, useStoreFailures } from './record';
import { settingsRecord } from './settings';

const isNumber = (item): item is number => typeof item === 'number';
const numbers = (extra = {}) =>
  defineRecord({ name: 'numbers', initial: [], salvage: salvageList(isNumber), ...extra });

const reopened = async (extra = {}) => {
  const record = numbers(extra);
  await record.load();
  return record.get();
};

const setAside = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('set-aside'));
  return Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
};

const failOnce = (method: 'getItem' | 'setItem', times = 1) => {
  const real = AsyncStorage[method];
  AsyncStorage[method] = () => {
    if ((times -= 1) === 0) AsyncStorage[method] = real;
    return Promise.reject(new Error('disk'));
  };
};

beforeEach(() => AsyncStorage.clear());

test('a change is there after a restart', async () => {
  expect(await numbers().update(() => [1, 2])).toBe(true);
  expect(await reopened()).toEqual([1, 2]);
  expect(await setAside()).toEqual([]);
});

test('a corrupt item costs that item only, and the raw text is set aside once', async () => {
  const text = '{"version":1,"value":[3,"x",1]}';
  await AsyncStorage.setItem('numbers', text);
  expect(await reopened()).toEqual([3, 1]);
  expect(await reopened()).toEqual([3, 1]);
  expect(await setAside()).toEqual([text]);
});

test.each(['{"version":1,"val', 'null', '{"version":1,"value":7}'])(
  'unreadable text %s is set aside, not erased',
  async (text) => {
    await AsyncStorage.setItem('numbers', text);
    expect(await reopened()).toEqual([]);
    expect(await setAside()).toEqual([text]);
  },
);

test('an older version is migrated', async () => {
  await numbers().update(() => [1, 2]);
  expect(await reopened({ migrations: [(old) => old.map((n) => n * 10)] })).toEqual([10, 20]);
});

test('a change that cannot be stored is reported', async () => {
  const before = useStoreFailures.getState();
  failOnce('setItem');
  expect(await numbers().update(() => [1])).toBe(false);
  expect(useStoreFailures.getState()).toBe(before + 1);
});

test('a record that could not be read is not written over', async () => {
  await numbers().update(() => [1, 2]);
  failOnce('getItem');
  expect(await numbers().update((list) => [...list, 3])).toBe(false);
  expect(await reopened()).toEqual([1, 2]);
});

test('a setting outside its limits falls back alone', async () => {
  await AsyncStorage.setItem(
    'settings',
    '{"version":1,"value":{"theme":"dark","frameCount":99,"refreshMin":5}}',
  );
  await settingsRecord.load();
  expect(settingsRecord.get()).toMatchObject({ theme: 'dark', frameCount: 12, refreshMin: 5 });
});

test('a record of a screen that loads after the launch is read too', async () => {
  await numbers().update(() => [1, 2]);
  await loadRecords();
  const late = numbers();
  await new Promise<void>((resolve) => late.subscribe(resolve));
  expect(late.get()).toEqual([1, 2]);
});
