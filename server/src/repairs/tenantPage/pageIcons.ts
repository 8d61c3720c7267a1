import { html } from 'ghtml';

const ICON_PATHS = {
  plumbing: 'M12 3c3.5 4 6.5 7.5 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 10.5 8.5 7 12 3Z',
  electrical: 'M13.5 2.5 5 13.5h6l-.5 8 8.5-11h-6Z',
  door_lock: 'M8 10V7a4 4 0 0 1 8 0v3M7 10h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2Zm5 4.5v2',
  appliance: 'M5 5h14a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2Zm3 15.5h8',
  other: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm-4.25 9h.5m3.5 0h.5m3.5 0h.5',
  camera:
    'M5 7h3l1.5-2.5h5L16 7h3a2 2 0 0 1 2 2v8.5a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2Zm7 2.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7Z',
  chevronDown: 'm7 10 5 5 5-5',
  close: 'm7 7 10 10M17 7 7 17',
  check: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm-4 9.5 3 3 5-6.5',
  alert: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm0 4.5V13m0 3v.3',
};

export function renderIcon(name: keyof typeof ICON_PATHS): string {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}" /></svg>`;
}
