import path from 'node:path';
import { z } from 'zod';

import { loadSource } from '../loadSource.js';
import { createDirectory } from './fixtures.js';

const schema = z.strictObject({ title: z.string(), days: z.array(z.number()) });

async function loadYaml(text) {
  const directory = await createDirectory({ 'plan.yaml': text });
  return loadSource(path.join(directory, 'plan.yaml'), schema);
}

it('returns the parsed source', async () => {
  expect(await loadYaml('title: Plan\ndays: [1, 2]')).toEqual({ title: 'Plan', days: [1, 2] });
});

it('names the file, the field and the value of a schema violation', async () => {
  await expect(loadYaml('title: Plan\ndays: [1, two]')).rejects.toThrow(
    'plan.yaml: days[1]: Invalid input: expected number, received string (value: "two")',
  );
});

it('reports every invalid field', async () => {
  await expect(loadYaml('days: 3')).rejects.toThrow(/plan\.yaml: title: .*\n.*plan\.yaml: days: /);
});

it('names the file and the line of a YAML error', async () => {
  await expect(loadYaml('title: A\ntitle: B')).rejects.toThrow(/plan\.yaml: .* at line 2/);
});

it('names the file of unquoted bold text, which YAML reads as an alias', async () => {
  await expect(loadYaml('title: **Plan**')).rejects.toThrow(/plan\.yaml: Unresolved alias/);
});
