import { agenciesFor } from '../agencies';
import { BULLETIN_PAGE_URL, pdf } from '../agencies/cyclones';
import { FILES } from '../agencies/cyclones/bulletin-page';
import { type FeedReply, html, type Scenario } from '../agency';
import { recordedFile } from '../recorded';

export default {
  about: 'The real bulletins for Dante and Emong of 23 July 2025; other feeds are made up and calm',
  clockStart: '2025-07-23T17:30:00+08:00',
  agencies: (startMs) => {
    const dante = pdf(recordedFile('cyclones/bulletin-pdf/2025-dante-tcb05.pdf'));
    const emong = pdf(recordedFile('cyclones/bulletin-pdf/2025-emong-tcb02.pdf'));
    const replies: Record<string, FeedReply> = {
      [BULLETIN_PAGE_URL]: html(
        recordedFile('cyclones/bulletin-page/2025-07-23-two-storms-dante-emong.html'),
      ),
      [`${FILES}/bulletin_dante.pdf`]: dante,
      [`${FILES}/bulletin/TCB%235_dante.pdf`]: dante,
      [`${FILES}/bulletin_emong.pdf`]: emong,
      [`${FILES}/bulletin/TCB%232_emong.pdf`]: emong,
    };
    return [({ url }) => replies[url.href], ...agenciesFor({ startMs, cyclones: [] })];
  },
} satisfies Scenario;
