import { z } from 'zod';

const versionSchema = z.int().nonnegative();

const cursorSchema = z.object({
  memberId: z.uuid(),
  scopeVersion: versionSchema,
  /** The phone holds every row up to this version. */
  syncedVersion: versionSchema,
  /** Where paging stopped among the rows with a version above `syncedVersion`, up to `targetVersion`. */
  position: z
    .object({ targetVersion: versionSchema, sourceIndex: versionSchema, rowVersion: versionSchema, rowId: z.uuid() })
    .optional(),
});

export type Cursor = z.output<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns null for text that `encodeCursor` did not produce. */
export function decodeCursor(text: string): Cursor | null {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}
