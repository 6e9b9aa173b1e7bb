import { useCallback, useEffect, useState } from 'react';

/** Calls the async function `load` and returns `{ status, retry }`: loading, loaded or failed. */
export function useLoadStatus(load) {
  const [status, setStatus] = useState('loading');

  const runLoad = useCallback(() => {
    load().then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [load]);

  useEffect(runLoad, [runLoad]);

  return { status, retry: runLoad };
}
