import { z } from 'zod/v3';

import { parseRecordGroup, serializeRecordGroup } from '../storageFormat';

const recordSchema = z.object({ count: z.number() });
const LIST_GROUP = { schema: z.array(recordSchema), defaultData: [] };

describe('parseRecordGroup', () => {
  it('reads format version 1', () => {
    const result = parseRecordGroup('{"version":1,"data":[{"count":1}]}', LIST_GROUP);

    expect(result).toEqual({ data: [{ count: 1 }], isDamaged: false });
  });

  it.each([
    '',
    '{"version":1,"da',
    'null',
    '{"version":1}',
    '{"version":1,"data":7}',
    '{"version":2,"data":[]}',
  ])('reports %j as damaged and gives the default', (text) => {
    expect(parseRecordGroup(text, LIST_GROUP)).toEqual({ data: [], isDamaged: true });
  });

  it('keeps the valid records of a list', () => {
    const text = serializeRecordGroup([{ count: 1 }, { count: 'two' }, { count: 3 }]);

    expect(parseRecordGroup(text, LIST_GROUP)).toEqual({
      data: [{ count: 1 }, { count: 3 }],
      isDamaged: true,
    });
  });

  it('keeps the valid records of a map', () => {
    const text = serializeRecordGroup({ valid: { count: 1 }, invalid: null });

    const { data } = parseRecordGroup(text, { schema: z.record(recordSchema), defaultData: {} });

    expect(data).toEqual({ valid: { count: 1 } });
  });

  it('replaces only the invalid field of a single record', () => {
    const schema = z.object({ count: z.number(), name: z.string() });
    const text = serializeRecordGroup({ count: 'two', name: 'stored' });

    const { data } = parseRecordGroup(text, { schema, defaultData: { count: 0, name: 'default' } });

    expect(data).toEqual({ count: 0, name: 'stored' });
  });
});
