/** Copies `record` with the fields of an update payload. An undefined field changes nothing. */
export function mergeFields<Target extends object>(record: Target, fields: NoInfer<Partial<Target>>): Target {
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedFields) };
}
