/** The accounts of the seeded organisation. Their sign-in codes are random, like any other. */
export const TEST_LOGINS = {
  manager: 'manager@example.com',
  staff: 'staff@example.com',
};
