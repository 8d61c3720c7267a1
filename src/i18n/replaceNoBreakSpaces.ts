/** Dates hold no-break spaces for the screen. Shared text gets ordinary ones, which other apps search and parse. */
export function replaceNoBreakSpaces(text: string): string {
  return text.replaceAll('\u00A0', ' ');
}
