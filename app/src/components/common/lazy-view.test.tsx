import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { lazyView } from './lazy-view';

it('keeps the view that is on screen when a second load of its code ends', async () => {
  const arrivals: (() => void)[] = [];
  const mounted = jest.fn();
  const View = lazyView(
    async () => {
      await new Promise<void>((arrive) => arrivals.push(arrive));
      return () => <TextInput aria-label="Name" ref={mounted} />;
    },
    () => null,
  );
  render(<View />);
  void View.preload();
  expect(arrivals).toHaveLength(2);

  for (const arrive of arrivals) await act(async () => arrive());
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  expect(mounted).toHaveBeenCalledTimes(1);
});
