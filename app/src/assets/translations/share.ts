import { wording } from './wording';

export const share = wording(
  {
    picture: 'Share picture',
    text: 'Share as text',
    preview: 'The picture to share',
    captureFailed: "Couldn't capture view",
    captureFailedDetail: 'You can share the same facts as text.',
    notShared: 'That could not be shared. Try again.',
    saved: 'The picture is in your downloads.',
    copied: 'The text is copied. Paste it where you like.',
  },
  {
    picture: 'Ibahagi ang larawan',
    text: 'Ibahagi bilang teksto',
    preview: 'Ang larawang ibabahagi',
    captureFailed: 'Hindi makunan ng larawan',
    captureFailedDetail: 'Puwede mong ibahagi ang parehong impormasyon bilang teksto.',
    notShared: 'Hindi ito naibahagi. Subukan muli.',
    saved: 'Nasa iyong mga download na ang larawan.',
    copied: 'Nakopya ang teksto. I-paste ito kung saan mo gusto.',
  },
);
