export function getProblemRoute(problemId) {
  return `/problem/${problemId}`;
}

/** Returns the route that starts the problem's review if it is due. */
export function getReviewRoute(problemId) {
  return `/problem/${problemId}?mode=review`;
}

export function getResultRoute(problemId) {
  return `/problem/${problemId}/result`;
}

export function getTraceRoute(problemId) {
  return `/problem/${problemId}/trace`;
}

export function getProblemChatRoute(problemId) {
  return `/problem/${problemId}/chat`;
}
