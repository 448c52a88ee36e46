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
    picture: 'PAGASA issued this advisory as a picture, so its rain outlook cannot be shown here.',
    openFile: 'Open PAGASA’s file',
    openFailed: 'The file could not be opened.',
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
    picture:
      'Larawan ang inilabas ng PAGASA para sa abisong ito, kaya hindi maipakita rito ang inaasahang ulan.',
    openFile: 'Buksan ang file ng PAGASA',
    openFailed: 'Hindi mabuksan ang file.',
    source: 'Pinagkunan: {{credit}}. Hindi isinalin; ginawang mga linya ang mga talahanayan.',
  },
);
