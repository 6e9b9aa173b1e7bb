function getFailureCause(errorCode) {
  switch (errorCode) {
    case 'timeout':
    case 'model_timeout':
      return { cause: 'The tutor took too long.', icon: 'time-outline' };
    case 'refused':
      return { cause: 'The tutor can’t help with that one.' };
    case 'answer_leak':
      return { cause: 'That reply would have given the answer away.' };
    case 'rate_limited':
      return { cause: 'The tutor has reached its daily limit.' };
    default:
      return { cause: 'Couldn’t reach the tutor.', icon: 'cloud-offline-outline' };
  }
}

/** Returns the toast, `{ message, icon }`, for a request that failed with `errorCode`. */
export function describeFailure(errorCode) {
  const { cause, icon } = getFailureCause(errorCode);
  return { message: `${cause} Your hint was refunded.`, icon };
}
