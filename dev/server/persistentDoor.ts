import { sql } from 'kysely';

import type { Database } from '../../server/src/database/connectDatabase';
import type { Secrets } from '../../server/src/secrets';
import { createDoorStandIn, type DoorEntry, type DoorStandIn } from '../../test/doorStandIn';

/** The door stand-in with its entries encrypted in the dev database, so that it remembers them after a restart. */
export async function createPersistentDoor(database: Database, secrets: Secrets): Promise<DoorStandIn> {
  await sql`
    create schema if not exists dev;
    create table if not exists dev.door_entries (key text primary key, ciphertext bytea not null)
  `.execute(database);
  const { rows } = await sql<{ ciphertext: Buffer }>`select ciphertext from dev.door_entries`.execute(database);
  return createDoorStandIn({
    initialEntries: rows.map(({ ciphertext }) => JSON.parse(secrets.decryptText(ciphertext)) as DoorEntry),
    async saveEntry(key, entry) {
      await sql`
        insert into dev.door_entries values (${key}, ${secrets.encryptText(JSON.stringify(entry))})
        on conflict (key) do update set ciphertext = excluded.ciphertext
      `.execute(database);
    },
  });
}
