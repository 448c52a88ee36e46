import type { Rain, RainSpell, RainSummary } from '@tfm/core/forecast/rain-summary';
import { DAY_MS, phDate } from '@tfm/core/time';
import type { TFunction } from 'i18next';

import { type Format, unbroken } from '@/assets/format';

export interface Speaker {
  t: TFunction<'forecast'>;
  format: Format;
  nowMs: number;
}

export interface RainSentence {
  main: string;
  /** The spell's peak, or worse rain further on. It goes wherever `main` goes. */
  later: string | null;
}

/** `2 PM today`, `2 AM tomorrow`, `8 AM on Thursday` */
export const hourAndDay = (ms: number, { t, format, nowMs }: Speaker): string => {
  const hour = unbroken(format.hour(ms));
  if (phDate(ms) === phDate(nowMs)) return t('when.today', { hour });
  if (phDate(ms) === phDate(nowMs + DAY_MS)) return t('when.tomorrow', { hour });
  return t('when.weekday', { hour, weekday: format.weekday(ms) });
};

/** Today goes without saying, unless another day is named beside it. */
const hourAndOtherDay = (ms: number, speaker: Speaker): string =>
  phDate(ms) === phDate(speaker.nowMs)
    ? unbroken(speaker.format.hour(ms))
    : hourAndDay(ms, speaker);

const nameOf = ({ rainClass }: Rain, { t }: Speaker): string =>
  rainClass ? t(`sky.${rainClass}`) : t('summary.rain');

const spanWords = (fromMs: number, untilMs: number | null, speaker: Speaker) => {
  if (untilMs === null) return { from: hourAndOtherDay(fromMs, speaker), until: '' };
  const withinOneDay = phDate(fromMs) === phDate(untilMs);
  return {
    from: withinOneDay ? unbroken(speaker.format.hour(fromMs)) : hourAndDay(fromMs, speaker),
    until: hourAndOtherDay(untilMs, speaker),
  };
};

const spellSentence = (spell: RainSpell, speaker: Speaker): string => {
  const { t, format } = speaker;
  const { prospect, fromMs, untilMs, underWay, rainMm, rainClass, atTimes } = spell;
  const [closedForm, openForm] = underWay
    ? (['until', 'now'] as const)
    : (['between', 'from'] as const);
  const text = t(`summary.${prospect}.${untilMs === null ? openForm : closedForm}`, {
    rain:
      atTimes && rainClass && rainClass !== 'light'
        ? t(`summary.atTimes.${rainClass}`)
        : nameOf(spell, speaker),
    ...spanWords(fromMs, untilMs, speaker),
  });
  if (!rainMm) return t('summary.plain', { spell: text });
  // "About 4.3 mm" would claim more than the model knows.
  const amount = unbroken(format.rain(rainMm < 1 ? rainMm : Math.round(rainMm)));
  return t(untilMs === null ? 'summary.orMore' : 'summary.about', { spell: text, amount });
};

const laterSentence = (summary: RainSummary, speaker: Speaker): string | null => {
  const { t } = speaker;
  if ('later' in summary && summary.later) {
    const { later } = summary;
    return t('summary.plain', {
      spell: t(`summary.${later.prospect}.from`, {
        rain: nameOf(later, speaker),
        from: hourAndDay(later.fromMs, speaker),
      }),
    });
  }
  return 'peakMs' in summary && summary.peakMs !== null
    ? t('summary.peak', { time: hourAndDay(summary.peakMs, speaker) })
    : null;
};

const mainSentence = (summary: RainSummary, speaker: Speaker): string => {
  const { t } = speaker;
  switch (summary.kind) {
    case 'rain':
      return spellSentence(summary, speaker);
    case 'dry':
      return t(summary.trace ? 'summary.trace' : 'summary.dry');
    case 'dry-then-unknown':
      return t('summary.dryThenUnknown', { until: hourAndOtherDay(summary.untilMs, speaker) });
    case 'unknown':
      return t('summary.unknown');
    case 'run-out':
      return t('summary.runOut');
  }
};

/** Rain that a station measures now outranks a model that has none. */
export const rainSentence = (
  summary: RainSummary,
  rainMeasured: boolean,
  speaker: Speaker,
): RainSentence => {
  const { t } = speaker;
  const main = mainSentence(summary, speaker);
  const later = laterSentence(summary, speaker);
  if (!rainMeasured) return { main, later };
  if (summary.kind !== 'rain') return { main: t('summary.measured'), later };
  if (summary.underWay) return { main, later };
  return { main, later: [later, t('summary.already')].filter(Boolean).join(' ') };
};
