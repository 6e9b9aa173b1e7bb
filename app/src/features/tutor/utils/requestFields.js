// Fields are listed one by one, so that a new content field never reaches the proxy by accident.

/** Returns the `problem` field of a request. `filled` maps each blank id to its token or null. */
export function buildProblemField({ title, statement, codeTemplate, blanks, approach }, filled) {
  const { question, concept, steps, timeComplexity, spaceComplexity } = approach;

  return {
    title,
    statement,
    codeTemplate,
    blanks: blanks.map(({ id, answer, explanation }) => ({
      id,
      answer,
      explanation,
      filledToken: filled[id] ?? undefined,
    })),
    approach: { question, concept, steps, timeComplexity, spaceComplexity },
  };
}

/** Returns the `card` field of a request. */
export function buildCardField({ title, body, code }) {
  return { title, body, code };
}
