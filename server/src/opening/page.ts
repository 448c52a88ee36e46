import { createFormat } from '@tfm/core/format';
import type { Bounds } from '@tfm/core/geo/position';
import { DEFAULT_SETTINGS, type Language } from '@tfm/core/settings';
import { captionOf } from '@tfm/core/share/caption';

import { Markup, markup } from '../http/html';
import { drawing } from './drawing';
import { SCRIPT } from './script';

export interface Opening {
  frame: { url: string; timeMs: number; bounds: Bounds };
  credit: string;
  stale: boolean;
  demo: boolean;
  view: Bounds;
  /** Fetched beside the app, so that it finds them in the browser's cache. */
  firstPaths: string[];
}

const WORDS: Record<Language, Record<'title' | 'awaited' | 'stale' | 'loading', string>> = {
  en: {
    title: 'Satellite: cloud tops, not rain',
    awaited: 'The picture is loading.',
    stale: 'Stale: no newer picture has come.',
    loading: 'The warnings and cyclone tracks are still loading.',
  },
  fil: {
    title: 'Satellite: ulap, hindi ulan',
    awaited: 'Kinukuha ang larawan.',
    stale: 'Luma na: wala pang mas bagong larawan.',
    loading: 'Kinukuha pa ang mga babala at daan ng bagyo.',
  },
};

/** Part of a picture would pass for clear sky over the rest, so it shows only once it is whole. */
const STYLE = `
#opening{--sea:#bdd2e6;--land:#f7f4e6;--coast:#2f3a56;--par:#303193;--card:#fff;--text:#000;position:relative;flex:1;overflow:hidden;background:var(--sea);font:.875rem/1.35 system-ui,sans-serif}
@media(prefers-color-scheme:dark){#opening{--sea:#0d1524;--land:#30353f;--coast:#dde3f0;--par:#a9bff7;--card:#191b22;--text:#fff}}
#opening svg{position:absolute;left:12px;top:68px;width:calc(100% - 68px);height:calc(100% - 212px);min-height:50%;overflow:visible;fill:none;stroke-linejoin:round}
#opening path{vector-effect:non-scaling-stroke}
#opening .land{fill:var(--land)}
#opening .coast{stroke:var(--coast);stroke-width:1}
#opening .par{stroke:var(--par);stroke-width:1.5;stroke-dasharray:6 5}
#opening [lang]{position:absolute;left:0;right:0;padding:8px 12px;background:var(--card);color:var(--text)}
#opening header{top:0}
#opening footer{bottom:0}
#opening:not(.whole) image{opacity:0}
#opening:not(.whole) .dating,#opening.whole .awaited{display:none}
#opening p{margin:0}
#opening small{display:block}`.replaceAll('\n', '');

const wordsIn = (language: Language, { frame, credit, stale, demo }: Opening): Markup => {
  const words = WORDS[language];
  const { heading, time, smallPrint } = captionOf(
    { title: words.title, lines: [], dataTimeMs: frame.timeMs, credit },
    { demo, stale: false },
    { language, format: createFormat(language, DEFAULT_SETTINGS) },
  );
  return markup`<header lang="${language}"><b>${heading}</b><p class="awaited">${words.awaited}</p>
<p class="dating">${time} ${stale && markup`<b>${words.stale}</b>`}</p></header>
<footer lang="${language}"><p role="status"><b>${words.loading}</b></p>${smallPrint.map((line) => markup`<small>${line}</small>`)}</footer>`;
};

const APP_SCRIPT = /<script type="module"[^>]* src="([^"]+)"><\/script>/;
const ROOT = '<div id="root">';

/** The app's page with the picture in it, until the app draws itself in its place. */
export const withOpening = (plainPage: string, opening: Opening): string => {
  const { frame, view, firstPaths } = opening;
  const [tag, app] = APP_SCRIPT.exec(plainPage)!;
  const { source } =
    markup`<div id="opening" hidden data-app="${app}" data-picture="${frame.url}" data-first="${firstPaths.join(' ')}">
<style>${new Markup(STYLE)}</style>${drawing(frame.bounds, view)}${wordsIn('en', opening)}${wordsIn('fil', opening)}</div>
<script>${new Markup(SCRIPT)}</script>`;
  return plainPage.replace(tag, '').replace(ROOT, () => ROOT + source);
};
