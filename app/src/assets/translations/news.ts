import { wording } from './wording';

export const news = wording(
  {
    unavailable: 'News unavailable',
    empty: 'No recent bulletins',
    emptyWhy: 'PAGASA’s cyclone bulletins and heavy rain advisories appear here when issued.',
    incomplete: 'Some of PAGASA’s pages could not be read, so there may be newer items.',
    checked: 'Last checked',
    gone: 'This item is no longer in the list',
    seeAll: 'See the latest news',
    issued: 'Issued {{time}}',
    shareText: 'Share text',
    source: 'Source: {{credit}}. Shown as issued, with tables written out as lines.',
  },
  {
    unavailable: 'Hindi makuha ang balita',
    empty: 'Walang bagong bulletin',
    emptyWhy: 'Lalabas dito ang mga bulletin sa bagyo at abiso sa malakas na ulan ng PAGASA.',
    incomplete: 'May mga pahina ng PAGASA na hindi mabasa, kaya maaaring may mas bago pa.',
    checked: 'Huling tiningnan',
    gone: 'Wala na ito sa listahan',
    seeAll: 'Tingnan ang pinakabagong balita',
    issued: 'Inilabas {{time}}',
    shareText: 'Ibahagi ang teksto',
    source: 'Pinagkunan: {{credit}}. Hindi isinalin; ginawang mga linya ang mga talahanayan.',
  },
);
