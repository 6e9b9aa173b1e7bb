import { useState } from 'react';

import { Callout } from './Callout';
import { ResetSheet } from './ResetSheet';
import { SettingsSection } from './SettingsSection';
import { IconCircle, ListRow } from '../../../shared/components';

// docs/privacy.md states the same facts in full. Change the two together.
const PRIVACY_NOTE =
  'Your progress is saved only on this phone and in its backups. When you ask the tutor, we pass ' +
  'your question, your recent messages and the card, or the problem as you’ve filled it, to an AI ' +
  'model. Our server sees a random install ID and saves none of this.';

export function DataSection() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsSection
        title="Your data"
        footer={
          <Callout
            tone="success"
            icon="shield-checkmark"
            title="No account, no profile"
            message={PRIVACY_NOTE}
          />
        }
      >
        <ListRow
          leading={<IconCircle icon="trash-outline" />}
          title="Reset progress"
          titleColor="error"
          subtitle="Keeps your hint balance"
          onPress={() => setIsSheetVisible(true)}
        />
      </SettingsSection>
      <ResetSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
