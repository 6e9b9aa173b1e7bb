/** Returns a problem's `codeTemplate` with each blank replaced by its answer. */
export function getSolutionCode({ codeTemplate, blanks }) {
  return blanks.reduce(
    (code, { id, answer }) => code.replace(`{{${id}}}`, () => answer),
    codeTemplate,
  );
}
