import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { capture } from './capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/card.png') }));

const CARD = { measure: (done) => done(0, 0, 300, 450) };

it.each([
  ['android', { width: 1080, height: 1620 }],
  ['ios', { width: 360, height: 540 }],
])('a picture 1080 px wide is asked for in the unit that %s takes', async (system, size) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await capture.picture(CARD, 1080);
  expect(captureRef).toHaveBeenLastCalledWith(CARD, expect.objectContaining(size));
});
