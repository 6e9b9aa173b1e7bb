import { useDeferredValue, useMemo, useState } from 'react';

import { Screen, ScreenHeader } from '../../../shared/components';
import { SearchField } from '../components/SearchField';
import { SearchResults } from '../components/SearchResults';
import { SessionOptions } from '../components/SessionOptions';
import { parseQuery } from '../utils/searchQuery';

export function RefreshSetupScreen() {
  const [query, setQuery] = useState('');

  // The field updates in the first frame, and the results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseQuery(deferredQuery), [deferredQuery]);

  return (
    <Screen>
      <ScreenHeader eyebrow="Java and Spring Boot" title="Refresh" />
      <SearchField query={query} onChange={setQuery} />
      {terms.length > 0 ? <SearchResults terms={terms} /> : <SessionOptions />}
    </Screen>
  );
}
