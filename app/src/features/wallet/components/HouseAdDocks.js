import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button, Dock, IconCircle, ListRow } from '../../../shared/components';
import { playSuccessHaptic } from '../../../shared/services/haptics';
import { formatCount } from '../../../shared/utils/formatCount';
import { AD_REWARD_HINT_COUNT } from '../utils/wallet';

const ICON_SIZE = 44;
const REWARD_TEXT = formatCount(AD_REWARD_HINT_COUNT, 'hint');
const REWARD_MESSAGE = `You earned ${REWARD_TEXT}`;

export function CountdownDock({ remainingSeconds }) {
  return (
    <Dock>
      <ListRow
        leading={<IconCircle icon="bulb" tone="warning" size={ICON_SIZE} />}
        title={`${formatCount(remainingSeconds, 'second')} left`}
        subtitle={`Watch to the end for +${REWARD_TEXT}.`}
      />
    </Dock>
  );
}

export function CloseConfirmationDock({ onResume, onClose }) {
  return (
    <Dock>
      <ListRow
        leading={<IconCircle icon="pause" tone="warning" size={ICON_SIZE} />}
        title="Leave before the end?"
        subtitle={`You won’t get the ${REWARD_TEXT}.`}
      />
      <Button label="Keep watching" onPress={onResume} />
      <Button label="Leave without hints" variant="secondary" onPress={onClose} />
    </Dock>
  );
}

export function RewardDock({ onClose }) {
  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(REWARD_MESSAGE);
  }, []);

  return (
    <Dock>
      <ListRow
        leading={<IconCircle icon="checkmark" tone="primary" size={ICON_SIZE} />}
        title={REWARD_MESSAGE}
        subtitle="They’re yours until you use them."
      />
      <Button label="Back to practice" onPress={onClose} />
    </Dock>
  );
}
