import { useState } from 'react';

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

  function clearFilters() {
    setDifficulty(null);
    setStatus(null);
  }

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
        difficulty={difficulty}
        status={status}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
