import { wording } from './wording';

export const share = wording(
  {
    picture: 'Share picture',
    text: 'Share as text',
    preview: 'The picture to share',
    captureFailed: "Couldn't capture view",
    captureFailedDetail: 'You can share the same facts as text.',
    notShared: 'That could not be shared. Try again.',
    copied: 'The text is copied. Paste it where you like.',
    dataTime: 'Data as of {{time}}',
    stale: 'Stale: this was already out of date when it was shared.',
    noDataTime: 'The time of this data is not known.',
    credit: 'Source: {{credit}}',
    unofficial: 'Typhoon Flood Monitor, not an official PAGASA app',
  },
  {
    picture: 'Ibahagi ang larawan',
    text: 'Ibahagi bilang teksto',
    preview: 'Ang larawang ibabahagi',
    captureFailed: 'Hindi makunan ng larawan',
    captureFailedDetail: 'Puwede mong ibahagi ang parehong impormasyon bilang teksto.',
    notShared: 'Hindi ito naibahagi. Subukan muli.',
    copied: 'Nakopya ang teksto. I-paste ito kung saan mo gusto.',
    dataTime: 'Datos noong {{time}}',
    stale: 'Luma na ang datos na ito nang ibahagi.',
    noDataTime: 'Hindi alam ang oras ng datos na ito.',
    credit: 'Pinagkunan: {{credit}}',
    unofficial: 'Typhoon Flood Monitor, hindi opisyal na app ng PAGASA',
  },
);
