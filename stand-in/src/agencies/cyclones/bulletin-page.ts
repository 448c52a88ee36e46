import { CATEGORY_NAMES } from '@tfm/core/cyclones/category';
import { phTime } from '@tfm/core/time';

import type { Issue } from './issues';
import type { Signal } from './signals';
import { ISLAND_GROUPS } from './towns';
import { headlineOf, nextIssueOf, proseOf } from './wording';

export const FILES = 'https://pubfiles.pagasa.dost.gov.ph/tamss/weather';

const fileName = ({ localName }: Issue): string => `${localName?.toLowerCase()}.pdf`;
export const newestPdfUrl = (issue: Issue): string => `${FILES}/bulletin_${fileName(issue)}`;
export const archivedPdfUrl = (issue: Issue): string =>
  `${FILES}/bulletin/TCB%23${issue.number}_${fileName(issue)}`;

const list = (items: string[]): string =>
  `<ul>${items.map((item) => `<li>${item}</li>`).join('\n')}</ul>`;

const panel = (heading: string, body: string): string =>
  `<div class='panel'><div class="panel-heading">${heading}</div><div class="panel-body">${body}</div></div>`;

const signalRows = ({ level, areas }: Signal): string => `
  <thead><tr><th colspan="2" class="signalno${level}">Tropical Cyclone Wind Signal no. <img alt=""></th></tr></thead>
  <tbody>
    <tr><td><strong>Affected Areas</strong></td><td>${list(
      ISLAND_GROUPS.map((group) => `<strong>${group}</strong>${list([areas[group] || '-'])}`),
    )}</td></tr>
    <tr><td><strong>What To Do</strong></td><td>${list(['This is a demonstration.'])}</td></tr>
  </tbody>`;

const titleOf = ({ centre, localName }: Issue): string =>
  `${CATEGORY_NAMES[centre.category]} "${localName}"`;

const pane = (issues: Issue[], index: number): string => {
  const issue = issues[issues.length - 1];
  const { centre, signals } = issue;
  return `<div role="tabpanel" class="tab-pane" id="tcwb-${index + 1}">
    <a href="${newestPdfUrl(issue)}" class="pull-right"></a>
    <h3>${titleOf(issue)}<br></h3>
    <h5>Issued at ${phTime(issue.issuedMs).format('hh:mm a, DD MMMM YYYY')}</h5>
    ${issue.final ? '' : `<h5>(Valid for broadcast until the next advisory to be issued at ${nextIssueOf(issue.issuedMs)})</h5>`}
    <div class="col-md-6"><h5>${headlineOf(issue)}</h5>${list(proseOf(issue))}</div>
    ${panel('Location of Eye/center', `<p>The center of the eye was estimated based on all available data ${centre.place} (${centre.lat} °N, ${centre.lon} °E )</p>`)}
    ${panel('Movement', `<p>Moving ${issue.movement}</p>`)}
    ${panel('Strength', `<p>Maximum sustained winds of ${centre.windKph} km/h near the center and gustiness of up to ${issue.gustKph} km/h</p>`)}
    ${panel('Forecast Position', list(issue.forecast.map(({ timeMs, place }) => `${phTime(timeMs).format('MMM DD, YYYY hh:mm A')} - ${place}`)))}
    ${panel('Wind Signal', signals.length > 0 ? `<table>${signals.map(signalRows).join('')}</table>` : '<span>No Tropical Cyclone Wind Signal</span>')}
    ${panel('Tropical Cyclone Bulletin Archive', list(issues.map((earlier) => `<a href="${archivedPdfUrl(earlier)}">TCB#${earlier.number}</a>`)))}
  </div>`;
};

const tab = (issues: Issue[], index: number): string => {
  const issue = issues[issues.length - 1];
  return `<a href="#tcwb-${index + 1}" data-header="Tropical Cyclone Bulletin #${issue.number}">${titleOf(issue)}</a>`;
};

export const pageAround = (content: string): string =>
  `<!DOCTYPE html><html><body><div class='row tropical-cyclone-weather-bulletin-page'>${content}</div></body></html>`;

/** Each storm is given as its bulletins so far, oldest first. */
export const bulletinPage = (cyclones: Issue[][]): string =>
  pageAround(
    cyclones.length === 0
      ? '<h3>No Active Tropical Cyclone within the Philippine Area of Responsibility</h3>'
      : `${list(cyclones.map(tab))}<div class="tab-content">${cyclones.map(pane).join('')}</div>`,
  );

/** Made up: there is no capture of this page while an advisory is in force. */
export const advisoryPage = (pdfUrls: string[]): string =>
  `<!DOCTYPE html><html><body><div class="article-header">Tropical Cyclone Advisory</div>${
    pdfUrls.map((url) => `<iframe src="${url}"></iframe>`).join('') ||
    '<h3>No Active Tropical Cyclone outside the Philippine Area of Responsibility</h3>'
  }</body></html>`;
