import { startPhone } from '../../jest/alert-phone';

test('after Home or screen-off on Android, the check still fetches and alerts', async () => {
  const phone = await startPhone('android');
  await phone.watch();
  global.putAppOutOfSight();
  await phone.check();
  expect(phone.titles()).toHaveLength(1);
});
