import type { ShareOutcome, Sharing } from './share.types';

const FILE_NAME = 'typhoon-flood-monitor.png';

const open = (data: ShareData): Promise<ShareOutcome> =>
  navigator.share(data).then(
    () => 'handed-over',
    (error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
      return 'dismissed';
    },
  );

/** Most desktop browsers have no share sheet: there a picture is downloaded, and text is copied. */
export const sharing: Sharing = {
  picture: async (uri, text) => {
    const files = [new File([await (await fetch(uri)).blob()], FILE_NAME, { type: 'image/png' })];
    if (navigator.canShare?.({ files })) return open({ files, text });
    Object.assign(document.createElement('a'), { href: uri, download: FILE_NAME }).click();
    return 'saved';
  },
  text: async (text) => {
    if (navigator.canShare?.({ text })) return open({ text });
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
