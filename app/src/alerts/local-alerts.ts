import { alertKeyOf, type AlertPlace } from '@tfm/core/alerts/last-alerts';
import { noticeIdOf, readNoticeData, wordNotice } from '@tfm/core/alerts/notice';
import { planAlerts, planBehindPush } from '@tfm/core/alerts/plan';
import { type RainOutlook, toRainOutlook } from '@tfm/core/alerts/rain-alert';
import type { Forecast } from '@tfm/core/schemas/forecast';

import { currentLanguage, i18next } from '@/assets/translations';
import { forecastEndpoint } from '@/network/forecast';
import { notifications } from '@/platform/notifications';
import type { StatusNotice } from '@/platform/notifications.types';
import { demoOffsetRecord, nowMs } from '@/store/clock';
import { loadCopy } from '@/store/copies';
import { settingsRecord } from '@/store/settings';

import { alertRecord, changeAlertRecord, isDemo, noteAlerts, withAlerts } from './alert-record';

/** iOS keeps no more than 64 waiting. */
const MOST_SCHEDULED = 60;

type Watched = { place: AlertPlace; outlook: RainOutlook };
type TimedNotice = StatusNotice & { atMs: number };

let lastSchedule: string | undefined;

const utcOffsetMinAt = (ms: number): number => -new Date(ms).getTimezoneOffset();

const withSavedForecast = async (place: AlertPlace): Promise<Watched[]> => {
  const forecast = (await loadCopy<Forecast>(forecastEndpoint(place).path))?.body;
  if (!forecast) return [];
  return [{ place, outlook: toRainOutlook(Date.parse(forecast.issuedAt), forecast.slots) }];
};

/** Counts toward the 6 h what the system showed without us: scheduled alerts, and pushes. */
export const noteShownAlerts = async (): Promise<void> => {
  const waitingIds = (await notifications.schedule?.waitingIds()) ?? [];
  const inStatusBar = (await notifications.inStatusBar())
    .flatMap((data) => readNoticeData(data) ?? [])
    .filter(({ demo }) => demo === isDemo());
  await changeAlertRecord((record) => {
    // An alarm can be late. One that still waits has not been shown, whatever its time.
    const waiting = record.scheduled.filter(({ id }) => waitingIds.includes(id));
    const shown = [...record.scheduled.filter((one) => !waiting.includes(one)), ...inStatusBar]
      .filter(({ atMs }) => atMs <= nowMs())
      .map(({ key, atMs }) => ({ [key]: atMs }));
    return { scheduled: waiting, lastAlerts: withAlerts(record, ...shown) };
  });
};

const planNotices = ({ place, outlook }: Watched, checkMs: number): TimedNotice[] => {
  const settings = settingsRecord.get();
  const { lastAlerts, contactLostMs } = alertRecord.get();
  const key = alertKeyOf(place);
  const question = {
    outlook,
    rules: settings,
    lastAlertMs: lastAlerts[key],
    nowMs: checkMs,
    utcOffsetMinAt,
  };
  const plan =
    settings.pushToken === null ? planAlerts(question) : planBehindPush(question, contactLostMs);
  return plan.map(({ atMs, ...alert }) => ({
    ...wordNotice({ ...place, key }, alert, {
      language: currentLanguage(),
      rainUnit: settings.rainUnit,
      demo: isDemo(),
      atMs,
      utcOffsetMin: utcOffsetMinAt(atMs),
    }),
    id: atMs === checkMs ? noticeIdOf(key) : `${noticeIdOf(key)}-${atMs}`,
    kindName: i18next.t('alerts:title'),
    atMs,
  }));
};

const reschedule = async (notices: TimedNotice[]): Promise<void> => {
  if (!notifications.schedule) return;
  const offsetMs = demoOffsetRecord.get() ?? 0;
  const timed = notices.map((notice) => ({ ...notice, realMs: notice.atMs - offsetMs }));
  const text = JSON.stringify(timed);
  if (text === lastSchedule && alertRecord.get().scheduled.length === timed.length) return;
  lastSchedule = undefined;
  await changeAlertRecord(() => ({
    scheduled: timed.map(({ id, data, atMs }) => ({ id, key: data.key, atMs })),
  }));
  await notifications.schedule.replace(timed);
  lastSchedule = text;
};

/** Noted first, so that being killed in between cannot show it twice. */
const showNow = async (notice: TimedNotice): Promise<void> => {
  const { key } = notice.data;
  await noteAlerts({ [key]: notice.atMs });
  await notifications
    .show(notice)
    .catch(() =>
      changeAlertRecord(({ lastAlerts: { [key]: _unshown, ...lastAlerts } }) => ({ lastAlerts })),
    );
};

/** Shows what the saved forecasts make due now, and schedules what they will make due later. */
export const raiseLocalAlerts = async (places: AlertPlace[]): Promise<void> => {
  const watched = (await Promise.all(places.map(withSavedForecast))).flat();
  await noteShownAlerts();
  const checkMs = nowMs();
  const notices = watched.flatMap((one) => planNotices(one, checkMs));
  const later = notices.filter(({ atMs }) => atMs > checkMs).sort((a, b) => a.atMs - b.atMs);
  await reschedule(later.slice(0, MOST_SCHEDULED));
  for (const notice of notices.filter(({ atMs }) => atMs === checkMs)) await showNow(notice);
};
