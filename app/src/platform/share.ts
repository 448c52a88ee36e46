import Share, { type ShareOptions } from 'react-native-share';

import type { ShareOutcome, Sharing } from './share.types';

const open = async (options: ShareOptions): Promise<ShareOutcome> => {
  const { dismissedAction } = await Share.open({ ...options, failOnCancel: false });
  return dismissedAction ? 'dismissed' : 'handed-over';
};

export const sharing: Sharing = {
  picture: (url, message) => open({ url, message, type: 'image/png' }),
  text: (message) => open({ message }),
};
