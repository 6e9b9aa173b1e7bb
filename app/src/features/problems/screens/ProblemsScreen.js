import { useCallback, useDeferredValue, useState } from 'react';

import { AppText, Screen, TabHeader } from '../../../shared/components';
import { FilterChips } from '../components/FilterChips';
import { ProblemList } from '../components/ProblemList';
import { useProgressOnFocus } from '../hooks/useProgressOnFocus';
import { PROBLEMS } from '../services/problemCatalog';
import { DIFFICULTY_LABELS, STATUS_LABELS } from '../utils/labels';
import { countSolved } from '../utils/plan';

export function ProblemsScreen() {
  const progressById = useProgressOnFocus();
  const [difficulty, setDifficulty] = useState(null);
  const [status, setStatus] = useState(null);

  // The tapped chip updates in the first frame, and the list follows in an interruptible render.
  const listDifficulty = useDeferredValue(difficulty);
  const listStatus = useDeferredValue(status);

  const clearFilters = useCallback(() => {
    setDifficulty(null);
    setStatus(null);
  }, []);

  return (
    <Screen>
      <TabHeader title="Problems">
        <AppText variant="caption">
          {countSolved(PROBLEMS, progressById)} of {PROBLEMS.length} solved
        </AppText>
      </TabHeader>
      <FilterChips
        label="Difficulty"
        emptyLabel="All"
        labelByValue={DIFFICULTY_LABELS}
        selectedValue={difficulty}
        onChange={setDifficulty}
      />
      <FilterChips
        label="Status"
        emptyLabel="Any"
        labelByValue={STATUS_LABELS}
        selectedValue={status}
        onChange={setStatus}
      />
      <ProblemList
        progressById={progressById}
        difficulty={listDifficulty}
        status={listStatus}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
