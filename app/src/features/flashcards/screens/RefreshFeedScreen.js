import { useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '../../../shared/components';
import { Feed } from '../components/Feed';
import { SessionSummary } from '../components/SessionSummary';
import { createSessionStore } from '../stores/createSessionStore';

export function RefreshFeedScreen() {
  const [sessionStore, setSessionStore] = useState(createSessionStore);
  const isActive = useStore(sessionStore, (state) => state.status === 'active');

  return (
    <Screen>
      {isActive ? (
        <Feed sessionStore={sessionStore} />
      ) : (
        <SessionSummary
          sessionStore={sessionStore}
          onRestart={() => setSessionStore(createSessionStore())}
        />
      )}
    </Screen>
  );
}
