import { existsSync } from 'node:fs';

import { createProductionDependencies } from './adapters/createProductionDependencies';
import { startBackgroundTasks } from './backgroundTasks';
import { parseConfig } from './config';
import { createServer } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { registerGracefulShutdown } from './gracefulShutdown';
import { describeError } from './http/sendError';
import { exitWithError, StartupError } from './StartupError';

async function main(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const config = parseConfig(process.env);
  const database = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);

  const dependencies = createProductionDependencies(config, database);
  const app = createServer(dependencies, { logger: { level: config.LOG_LEVEL }, trustProxy: config.TRUSTED_PROXIES });
  const stopBackgroundTasks = startBackgroundTasks(dependencies, app.log);
  app.addHook('onClose', async () => {
    await stopBackgroundTasks();
    await database.destroy();
  });
  registerGracefulShutdown(app);

  await app.ready();
  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: unknown) => {
    throw new StartupError(`Cannot listen on HOST and PORT (${describeError(error).message}).`);
  });
}

main().catch(exitWithError);
