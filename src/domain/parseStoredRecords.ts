import { z } from 'zod/v3';

import { parseJson } from './json';
import {
  dropOrphanedKicks,
  EMPTY_RECORDS,
  FORMAT_VERSION,
  recordsSchema,
  type RecordName,
  type Records,
} from './records';

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

export interface StoredRecords {
  records: Records;
  /** Records that were wholly or partly invalid. */
  corruptRecordNames: RecordName[];
}

/** An invalid record is absent. In a list, the valid rows survive an invalid one. */
export function parseStoredRecords(storedTexts: Map<RecordName, string>): StoredRecords {
  const corruptRecordNames = new Set<RecordName>();

  function validateValue<Output>(
    name: RecordName,
    schema: Schema<Output>,
    value: unknown,
  ): Output | null {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    corruptRecordNames.add(name);
    return null;
  }

  function parseRecord<Output>(name: RecordName, schema: Schema<Output>): Output | null {
    const text = storedTexts.get(name);
    if (text === undefined) return null;
    const envelope = validateValue(name, envelopeSchema, parseJson(text));
    return envelope && validateValue(name, schema, envelope.data);
  }

  function parseList<Row>(name: RecordName, rowSchema: Schema<Row>): Row[] {
    const rows = parseRecord(name, z.array(z.unknown())) ?? [];
    return rows.map(row => validateValue(name, rowSchema, row)).filter(row => row !== null);
  }

  const { shape } = recordsSchema;
  const records = dropOrphanedKicks({
    kickSessions: parseList('kickSessions', shape.kickSessions.element),
    kicks: parseList('kicks', shape.kicks.element),
    contractions: parseList('contractions', shape.contractions.element),
    contact: parseRecord('contact', shape.contact),
    pregnancy: parseRecord('pregnancy', shape.pregnancy),
    settings: parseRecord('settings', shape.settings) ?? EMPTY_RECORDS.settings,
  });
  return { records, corruptRecordNames: [...corruptRecordNames] };
}
