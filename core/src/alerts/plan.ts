import { OVERDUE_AFTER_MS } from '../freshness';
import { floorTo, MINUTE_MS } from '../time';
import { type AlertQuestion, type RainAlert, rainAlertDue } from './rain-alert';

/** How long the phone leaves an alert to the server. A push has expired by then. */
export const PUSH_GRACE_MS = 15 * MINUTE_MS;

const PLAN_STEP_MS = 5 * MINUTE_MS;

interface PlannedAlert extends RainAlert {
  atMs: number;
}

interface PlanQuestion extends Omit<AlertQuestion, 'utcOffsetMin'> {
  utcOffsetMinAt(ms: number): number;
}

const dueAt = (question: PlanQuestion, atMs: number): PlannedAlert | null => {
  const utcOffsetMin = question.utcOffsetMinAt(atMs);
  const alert = rainAlertDue({ ...question, nowMs: atMs, utcOffsetMin });
  return alert && { ...alert, atMs };
};

/** Every alert that one forecast will raise, from now until it is overdue. */
export const planAlerts = (question: PlanQuestion): PlannedAlert[] => {
  const { nowMs } = question;
  const plan: PlannedAlert[] = [];
  let { lastAlertMs } = question;
  for (
    let atMs = nowMs;
    atMs <= nowMs + OVERDUE_AFTER_MS.modelRun;
    atMs = floorTo(atMs, PLAN_STEP_MS) + PLAN_STEP_MS
  ) {
    const alert = dueAt({ ...question, lastAlertMs }, atMs);
    if (alert) {
      plan.push(alert);
      lastAlertMs = atMs;
    }
  }
  return plan;
};

/**
 * What a phone that the server pushes to may show by itself: only an alert that has been due, with
 * contact lost, for longer than its push could wait at the gateway. Nothing is planned ahead, since
 * the signal may return while the app is closed.
 */
export const planBehindPush = (
  question: PlanQuestion,
  contactLostMs: number | null,
): PlannedAlert[] => {
  const graceStartMs = question.nowMs - PUSH_GRACE_MS;
  if (contactLostMs === null || contactLostMs > graceStartMs) return [];
  const alert = dueAt(question, graceStartMs) && dueAt(question, question.nowMs);
  return alert ? [alert] : [];
};
