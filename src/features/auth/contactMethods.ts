/** The kinds of address with which an account signs in or is invited. */
export const CONTACT_METHODS = ['phone', 'email'] as const;
export type ContactMethod = (typeof CONTACT_METHODS)[number];
