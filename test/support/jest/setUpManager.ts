import { createManager } from '../testClient';

/** Gives each test the client of a new organisation's manager, on the `server` of `setUpPhone`. */
export function setUpManager(server) {
  const manager = {};
  beforeEach(async () => {
    Object.assign(manager, await createManager(server.url));
  });
  return manager;
}
