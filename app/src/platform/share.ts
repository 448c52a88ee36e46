import Share, { type ShareOptions } from 'react-native-share';

import type { ShareOutcome, Sharing } from './share.types';

const open = async (options: ShareOptions): Promise<ShareOutcome> => {
  await Share.open({ ...options, failOnCancel: false });
  return 'handed-over';
};

export const sharing: Sharing = {
  picture: (url, message) => open({ url, message, type: 'image/png' }),
  text: (message) => open({ message }),
};
