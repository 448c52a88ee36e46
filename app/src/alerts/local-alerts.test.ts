import { HOUR_MS, MINUTE_MS } from '@tfm/core/time';
import fc from 'fast-check';

import { MARIKINA, START_MS, startPhone } from '../../jest/alert-phone';

const ALWAYS = Array(40).fill(90);
const TITLE = '70% chance of rain in Marikina';

let phone;
beforeEach(async () => {
  phone = await startPhone('android');
});

const clockTimeIn = (ms: number) => new Date(Date.now() + ms).toTimeString().slice(0, 5);

test.each(['android', 'ios'])(
  'acceptance check 9: on %s, 70 percent in 3 h gives one notification, and a second run within 6 h none',
  async (os) => {
    phone = await startPhone(os);
    await phone.watch();
    await phone.check();
    expect(phone.titles()).toEqual([TITLE]);
    expect(phone.system.shown[0].body).toMatch(
      /^From \d+ [AP]M to \d+ [AP]M( PHT)?\. About 12 mm\./,
    );

    phone.system.statusBar.clear();
    await phone.check();
    phone.pass(5 * HOUR_MS);
    await phone.restart();
    await phone.check();
    expect(phone.titles()).toEqual([TITLE]);
  },
);

test('checks that overlap raise one alert', async () => {
  await phone.watch();
  await Promise.all([phone.check(), phone.check(), phone.check()]);
  expect(phone.titles()).toEqual([TITLE]);
});

test('delete and re-add a place: still one alert, and exactly 6 h later another', async () => {
  phone.server.chances = ALWAYS;
  const id = await phone.watch();
  await phone.check();
  phone.system.statusBar.clear();
  await phone.app.deletePlace(id);
  await phone.check();
  expect(phone.system.waiting.size).toBe(0);
  expect(phone.system.wakesApp).toBe(false);

  await phone.watch();
  await phone.check();
  phone.pass(6 * HOUR_MS);
  expect(phone.shownAt()).toEqual([0, 360]);
});

test('with no signal and the app closed, a scheduled alert shows, and counts toward the 6 h', async () => {
  phone.server.chances = [0, 0, 0, 70, 0, 0];
  await phone.watch();
  await phone.check();
  expect([...phone.system.waiting.values()][0].trigger.alarmManager).toEqual({ type: 1 });

  phone.server.online = false;
  phone.pass(4 * HOUR_MS);
  phone.system.statusBar.clear();
  await phone.restart();
  await phone.check();
  expect(phone.shownAt()).toEqual([185]);
});

test('an alarm that the system holds back is neither lost nor shown twice', async () => {
  phone.server.chances = [0, 0, 0, 70, 0, 0];
  await phone.watch();
  await phone.check();
  jest.setSystemTime(START_MS + 200 * MINUTE_MS);
  await phone.check();
  phone.pass(HOUR_MS);
  expect(phone.shownAt()).toEqual([200]);
});

test('the 6 h run from when a late alarm rang', async () => {
  phone.server.chances = ALWAYS;
  await phone.watch();
  await phone.check();
  jest.setSystemTime(START_MS + 400 * MINUTE_MS);
  phone.system.ring();
  await phone.system.listeners.background({
    type: 3,
    detail: { notification: phone.system.shown[1] },
  });
  phone.pass(8 * HOUR_MS);
  expect(phone.shownAt()).toEqual([0, 400, 760]);
});

test('an alarm that rings at boot, after its rain is over, is dated and withdrawn', async () => {
  phone.server.chances = [0, 0, 0, 70, 0, 0];
  await phone.watch();
  await phone.check();
  jest.setSystemTime(START_MS + 50 * HOUR_MS);
  phone.system.ring();
  await phone.restart();
  const [notification] = phone.system.shown;
  await phone.system.listeners.background({ type: 3, detail: { notification } });
  expect(notification.android.timestamp).toBe(START_MS + 185 * MINUTE_MS);
  expect([...phone.system.statusBar]).toEqual([]);
  expect(require('./alert-record').alertRecord.get().lastAlerts).toEqual({});
});

test('an alarm that replaces another is not deleted along with it', async () => {
  phone.server.chances = [0, 0, 0, 70, 0, 0];
  await phone.watch();
  await phone.check();
  phone.server.chances = [0, 0, 0, 0, 70, 0];
  phone.pass(10 * MINUTE_MS);
  await phone.check();
  phone.pass(7 * HOUR_MS);
  expect(phone.shownAt()).toEqual([365]);
});

test('the schedule follows the forecast and the settings', async () => {
  phone.server.chances = [0, 0, 0, 70, 0, 0];
  const waitingAfterCheck = async () => (await phone.check(), phone.system.waiting.size > 0);
  await phone.watch();
  expect(await waitingAfterCheck()).toBe(true);
  await phone.app.changeSettings({ rainAlertPct: 80 });
  expect(await waitingAfterCheck()).toBe(false);
  phone.server.chances = [0, 0, 0, 90, 0, 0];
  phone.pass(10 * MINUTE_MS);
  expect(await waitingAfterCheck()).toBe(true);
});

test('an alert held by quiet hours comes when they end', async () => {
  await phone.app.changeSettings({ quietStart: clockTimeIn(0), quietEnd: clockTimeIn(HOUR_MS) });
  await phone.watch();
  await phone.check();
  phone.pass(2 * HOUR_MS);
  expect(phone.shownAt()).toEqual([60]);
});

test('an overdue forecast raises nothing', async () => {
  phone.server.issuedAtMs = START_MS - 16 * HOUR_MS;
  await phone.watch();
  await phone.check();
  phone.pass(6 * HOUR_MS);
  expect(phone.titles()).toEqual([]);
});

test('an alert that could not be shown does not start the 6 h', async () => {
  phone.permission = 'blocked';
  await phone.watch();
  await phone.check();
  phone.permission = 'granted';
  require('@notifee/react-native').default.displayNotification.mockRejectedValueOnce(
    new Error('busy'),
  );
  await phone.check();
  expect(phone.titles()).toEqual([]);
  await phone.check();
  expect(phone.titles()).toEqual([TITLE]);
});

test('the system can run the check for a closed app', async () => {
  phone.server.chances = [0, 0];
  await phone.watch();
  await phone.check();
  expect(phone.system.wakesApp).toBe(true);

  phone.server.chances = [0, 70];
  phone.pass(15 * MINUTE_MS);
  await phone.restart();
  await phone.system.headlessTask({ taskId: 'fetch', timeout: false });
  expect(phone.titles()).toEqual([TITLE]);
  expect(phone.system.finishedTasks).toEqual(['fetch']);
});

test('a tap opens that forecast, from a cold start too', async () => {
  await phone.watch();
  await phone.check();
  const [notification] = phone.system.shown;
  const forecast = ['ForecastTab', expect.objectContaining({ params: { lat: 14.65, lon: 121.1 } })];

  for (const tap of [
    () => phone.system.listeners.foreground({ type: 1, detail: { notification } }),
    () => phone.system.listeners.background({ type: 1, detail: { notification } }),
    () => ((phone.system.openedBy = notification), phone.app.followOpeningTap()),
  ]) {
    await phone.restart();
    const navigate = jest.spyOn(phone.app.navigationRef, 'navigate').mockImplementation();
    await tap();
    phone.app.onNavigationReady();
    expect(navigate.mock.calls).toEqual([forecast]);
  }
});

test("a label stays text in Android's notification, which reads HTML", async () => {
  await phone.app.changePlace(await phone.watch(), { customLabel: '<b>A&B' });
  await phone.check();
  expect(phone.titles()).toEqual(['70% chance of rain in &#60;b&#62;A&#38;B']);
});

test('a demo alert says so, runs on the demo clock and does not silence a real one', async () => {
  jest.setSystemTime(START_MS - HOUR_MS);
  phone.server.chances = ALWAYS;
  phone.server.headers = { 'x-demo-clock-offset': `${HOUR_MS}` };
  await phone.watch();
  await phone.check();
  expect([...phone.system.waiting.values()][0].trigger.timestamp).toBe(START_MS + 5 * HOUR_MS);

  phone.server.headers = {};
  phone.pass(2 * HOUR_MS);
  await phone.check();
  expect(phone.titles()).toEqual([
    'Demo data: 90% chance of rain in Marikina',
    '90% chance of rain in Marikina',
  ]);
});

test.each(['{"version":1,"value":{"lastAlerts":{"a":"x"},"scheduled":7}}', '{"vers'])(
  'the stored record %s does not stop alerts',
  async (text) => {
    await phone.watch();
    await phone.storage.setItem('alerts', text);
    await phone.restart();
    await phone.check();
    expect(phone.titles()).toEqual([TITLE]);
  },
);

test('over any run of forecasts, checks and restarts, no place is alerted twice in 6 h or in quiet hours', async () => {
  const places = [MARIKINA, { ...MARIKINA, name: 'Cebu', lat: 10.3 }];
  const step = fc.record({
    minutes: fc.oneof(fc.nat(20), fc.nat(500)),
    chances: fc.array(fc.constantFrom(0, 54, 55, 90, null), { minLength: 40, maxLength: 40 }),
    online: fc.boolean(),
    event: fc.constantFrom('none', 'none', 'restart', 're-add', 'swipe'),
  });
  let alerts = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 14 }), async (steps) => {
      phone = await startPhone('android');
      await phone.app.changeSettings({ quietStart: '22:00', quietEnd: '06:00' });
      await phone.watch(places[0]);
      let id = await phone.watch(places[1]);
      for (const { minutes, chances, online, event } of steps) {
        phone.pass(minutes * MINUTE_MS);
        Object.assign(phone.server, { chances, online, issuedAtMs: Date.now() - 5 * HOUR_MS });
        if (event === 'restart') await phone.restart();
        if (event === 'swipe') phone.system.statusBar.clear();
        if (event === 're-add') {
          await phone.app.deletePlace(id);
          await phone.check();
          id = await phone.watch(places[1]);
        }
        await phone.check();
      }

      const lastMs = new Map();
      for (const { data, realMs } of phone.system.shown) {
        expect(realMs - (lastMs.get(data.key) ?? 0)).toBeGreaterThanOrEqual(6 * HOUR_MS);
        expect(new Date(realMs).getHours()).toBeGreaterThanOrEqual(6);
        expect(new Date(realMs).getHours()).toBeLessThan(22);
        lastMs.set(data.key, realMs);
      }
      alerts += phone.system.shown.length;
    }),
    { seed: 9, numRuns: 12, endOnFailure: true },
  );
  expect(alerts).toBeGreaterThan(30);
}, 180_000);
