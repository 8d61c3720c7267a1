import type { RepairStatus } from '@lintel/domain';
import { html } from 'ghtml';

import { renderIcon } from './pageIcons';
import type { PageStrings } from './pageStrings';
import type { PageData } from './readPageData';

const STEP_NUMBERS = [1, 2, 3, 4];

const STATUS_APPEARANCES: Record<RepairStatus, { tone: string; stepNumber: number }> = {
  open: { tone: 'warning', stepNumber: 1 },
  assigned: { tone: 'info', stepNumber: 2 },
  in_progress: { tone: 'progress', stepNumber: 3 },
  done: { tone: 'success', stepNumber: 4 },
  closed: { tone: 'success', stepNumber: 4 },
  cancelled: { tone: 'neutral', stepNumber: 0 },
};

function renderReport(strings: PageStrings, report: PageData['reports'][number], reportedAt: string): string {
  const { tone, stepNumber } = STATUS_APPEARANCES[report.status];
  const steps = STEP_NUMBERS.map((number) => html`<span class="${number <= stepNumber ? 'reached' : ''}"></span>`);
  return html`
    <article class="card stack">
      <div class="row">
        <span class="tile info">!${renderIcon(report.category)}</span>
        <div class="grow"><strong>${strings.category[report.category]}</strong><small>${reportedAt}</small></div>
        <span class="badge ${tone}">${strings.status[report.status]}</span>
      </div>
      <p class="description">${report.description}</p>
      <div class="steps">!${steps}</div>
    </article>
  `;
}

/** Leads a returning tenant past the form, which fills a phone's screen. */
export function renderReportListLink(strings: PageStrings, { reports: [latestReport] }: PageData): string {
  if (!latestReport) return '';
  const { status } = latestReport;
  return html`
    <a class="card row" href="#reports">
      <strong class="grow">${strings.latestReport}</strong>
      <span class="badge ${STATUS_APPEARANCES[status].tone}">${strings.status[status]}</span>
      !${renderIcon('chevronDown')}
    </a>
  `;
}

export function renderReportList(strings: PageStrings, { reports, timeZone }: PageData): string {
  const dateFormat = new Intl.DateTimeFormat(strings.locale, { dateStyle: 'medium', timeZone });
  const cards = reports.map((report) => renderReport(strings, report, dateFormat.format(new Date(report.createdAt))));
  return html`
    <h2 id="reports">${strings.reports}</h2>
    !${cards.length > 0 ? cards : html`<small class="card">${strings.noReports}</small>`}
  `;
}
