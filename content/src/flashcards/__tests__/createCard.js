/** Returns the source of a valid card, with `fields` replacing its defaults. */
export function createCard(fields) {
  return {
    id: 'local-variables',
    title: 'Local variables',
    kind: 'concept',
    body: 'A local variable belongs to one call.',
    snippet: { form: 'statements', code: 'int count = 1;\n' },
    source: 'JLS 14.4',
    ...fields,
  };
}
