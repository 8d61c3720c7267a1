import type { TFunction } from 'i18next';

/** The translated city of an IANA time zone, or its identifier when there is no translation. */
export function getTimeZoneName(t: TFunction, timeZone: string): string {
  const cityNames: Record<string, string> = t('settings.timeZones', { returnObjects: true });
  return cityNames[timeZone] ?? timeZone.replaceAll('_', ' ');
}
