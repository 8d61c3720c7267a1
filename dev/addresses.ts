import { networkInterfaces } from 'node:os';

export const DEV_SERVER_PORT = Number(process.env.PORT ?? 3000);

/** The dev server's origin for a phone on the same network, which cannot reach `localhost`. */
export function getLanOrigin(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.LINTEL_API_URL ?? `http://${lanInterface?.address ?? 'localhost'}:${DEV_SERVER_PORT}`;
}
