// The app imports zod/v3 throughout, because the root entry adds far more to the bundle.
import { z } from 'zod/v3';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** Returns the JSON text that stores `data` with the format version. */
export function serializeRecordGroup(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Parses stored `text` into `{ data, isDamaged }`. Entries that fail `schema` are dropped and the
 * others are kept; text that cannot be read at all gives `defaultData`.
 */
export function parseRecordGroup(text, { schema, defaultData }) {
  try {
    const { data } = envelopeSchema.parse(JSON.parse(text));
    const result = schema.safeParse(data);
    if (result.success) return { data: result.data, isDamaged: false };

    const invalidKeys = result.error.issues.map((issue) => issue.path[0]);
    return { data: schema.parse(omitEntries(data, invalidKeys, defaultData)), isDamaged: true };
  } catch {
    return { data: defaultData, isDamaged: true };
  }
}

function omitEntries(data, keys, defaultData) {
  if (Array.isArray(data)) return data.filter((_, index) => !keys.includes(index));

  const validEntries = Object.entries(data).filter(([key]) => !keys.includes(key));
  return { ...defaultData, ...Object.fromEntries(validEntries) };
}
