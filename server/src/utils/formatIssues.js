/** Joins zod `issues` into one message that names each invalid field. */
export function formatIssues(issues) {
  return issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
