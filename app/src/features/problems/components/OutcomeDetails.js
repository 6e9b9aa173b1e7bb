import { AppText } from '../../../shared/components';

/** What the recorded run did: the compiler's reason, or the failing input and its result. */
export function OutcomeDetails({ outcome }) {
  if (outcome.kind === 'compile_error') {
    return (
      <AppText variant="caption" color="heading">
        {outcome.reason}
      </AppText>
    );
  }

  return (
    <>
      <AppText variant="codeSmall">{outcome.input}</AppText>
      <RunResult outcome={outcome} />
    </>
  );
}

function RunResult({ outcome }) {
  if (outcome.kind === 'timeout') return <ResultValue color="error">keeps running</ResultValue>;

  if (outcome.kind === 'exception') {
    return (
      <AppText variant="codeSmall">
        throws <ResultValue color="error">{outcome.exceptionType}</ResultValue>
      </AppText>
    );
  }

  return (
    <AppText variant="codeSmall">
      gives <ResultValue color="error">{outcome.actual}</ResultValue>, expected{' '}
      <ResultValue color="success">{outcome.expected}</ResultValue>
    </AppText>
  );
}

function ResultValue({ color, children }) {
  return (
    <AppText variant="codeSmall" color={color}>
      {children}
    </AppText>
  );
}
