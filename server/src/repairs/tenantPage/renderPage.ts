import { hash } from 'node:crypto';

import type { Language } from '@lintel/domain';
import { html } from 'ghtml';

import type { FormValues } from '../readReportForm';
import { renderIcon } from './pageIcons';
import { PAGE_SCRIPT } from './pageScript';
import { PAGE_STRINGS, type PageErrorCode } from './pageStrings';
import { PAGE_STYLES } from './pageStyles';
import type { PageData } from './readPageData';
import { renderReportForm } from './renderReportForm';
import { renderReportList, renderReportListLink } from './renderReportList';

// The policy hashes the exact content of these elements, so they stay outside the templates that Prettier indents.
const STYLE_ELEMENT = `<style>${PAGE_STYLES}</style>`;
const SCRIPT_ELEMENT = `<script>${PAGE_SCRIPT}</script>`;

/** Helmet's defaults are off: `upgrade-insecure-requests` would break the form on a plain-HTTP LAN address. */
export const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: [`'sha256-${hash('sha256', PAGE_STYLES, 'base64')}'`],
    scriptSrc: [`'sha256-${hash('sha256', PAGE_SCRIPT, 'base64')}'`],
    imgSrc: ['blob:', 'data:'],
    connectSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

function renderDocument(language: Language, data: PageData | null, content: string[]): string {
  const strings = PAGE_STRINGS[language];
  const otherLanguage = language === 'en' ? 'zh' : 'en';
  return html`<!doctype html>
    <html lang="${strings.locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content="#0A2A5E" />
        <link rel="icon" href="data:," />
        <title>${strings.title} · ${strings.appName}</title>
        !${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div>
            <div class="row">
              <strong class="grow">${data?.organisationName ?? strings.appName}</strong>
              <a href="?lang=${otherLanguage}" lang="${otherLanguage}">${PAGE_STRINGS[otherLanguage].languageName}</a>
            </div>
            <h1>${strings.title}</h1>
            <p>${data?.roomLabel}</p>
          </div>
        </header>
        <main class="stack">!${content}</main>
        <footer><small>Lintel · 门楣</small></footer>
      </body>
    </html>`;
}

export function renderFormPage(language: Language, data: PageData, values: FormValues = {}, errorCode?: PageErrorCode) {
  const strings = PAGE_STRINGS[language];
  const form = renderReportForm(strings, values, errorCode);
  return renderDocument(language, data, [
    renderReportListLink(strings, data),
    form,
    renderReportList(strings, data),
    SCRIPT_ELEMENT,
  ]);
}

export function renderConfirmationPage(language: Language, data: PageData): string {
  const strings = PAGE_STRINGS[language];
  const notice = html`
    <div class="card stack notice" role="status">
      <span class="tile success">!${renderIcon('check')}</span>
      <h2>${strings.sent}</h2>
      <p>${strings.sentMessage}</p>
      <a href="?lang=${language}">${strings.reportAnother}</a>
    </div>
  `;
  return renderDocument(language, data, [notice, renderReportList(strings, data)]);
}

export function renderErrorPage(language: Language, errorCode: PageErrorCode): string {
  const strings = PAGE_STRINGS[language];
  const notice = html`
    <div class="card stack notice">
      <span class="tile warning">!${renderIcon('alert')}</span>
      <h2>${errorCode === 'not_found' ? strings.linkEnded : strings.unavailable}</h2>
      <p id="error-message">${strings.errors[errorCode]}</p>
    </div>
  `;
  return renderDocument(language, null, [notice]);
}
