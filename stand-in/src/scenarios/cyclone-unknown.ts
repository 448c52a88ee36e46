import { agenciesFor } from '../agencies';
import { BULLETIN_PAGE_URL } from '../agencies/cyclones';
import { pageAround } from '../agencies/cyclones/bulletin-page';
import { html, type Scenario } from '../agency';
import { LUZON_TYPHOON } from '../world';

export default {
  about: 'The typhoon is there, but the bulletin page is down for maintenance',
  agencies: (startMs) => [
    ({ url }) =>
      url.href === BULLETIN_PAGE_URL ? html(pageAround('<h3>Under maintenance</h3>')) : undefined,
    ...agenciesFor({ startMs, cyclones: [LUZON_TYPHOON] }),
  ],
} satisfies Scenario;
