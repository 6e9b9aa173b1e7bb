import { BalanceHeader, HouseAdHost } from '@refill/app/src/features/wallet';
import { AdOverlay } from '@refill/app/src/features/wallet/components/AdOverlay';
import {
  AppText,
  Button,
  Dock,
  IconCircle,
  ListCard,
  ListRow,
} from '@refill/app/src/shared/components';
import { GUTTER, SPACING } from '@refill/app/src/shared/styles';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

const EVENT_ROWS = [
  { eventName: 'rewardEarned', title: 'Earn the reward', icon: 'gift', tone: 'success' },
  { eventName: 'closed', title: 'Close the ad', icon: 'close', tone: 'neutral' },
  { eventName: 'failed', title: 'Fail the ad', icon: 'warning', tone: 'error' },
];

/** Shows a panel of the ad events whenever the fake `adService` is showing an ad. */
export function FakeAdHost({ adService }) {
  const isShowing = useStore(adService.store, (state) => state.status === 'showing');
  return isShowing ? <FakeAd adService={adService} /> : null;
}

function FakeAd({ adService }) {
  const [isHouseAdPlaying, setIsHouseAdPlaying] = useState(false);
  if (isHouseAdPlaying) return <HouseAdHost adService={adService} />;

  return (
    <AdOverlay onRequestClose={() => adService.emitEvent('closed')}>
      <ScrollView contentContainerStyle={styles.content}>
        <BalanceHeader eyebrow="Development only" title="Test ad" />
        <AppText>Play the ad that learners see, or send the app one ad event at a time.</AppText>
        <ListCard>
          {EVENT_ROWS.map(({ eventName, title, icon, tone }) => (
            <ListRow
              key={eventName}
              leading={<IconCircle icon={icon} tone={tone} size={40} />}
              title={title}
              subtitle={`Emits ${eventName}`}
              onPress={() => adService.emitEvent(eventName)}
            />
          ))}
        </ListCard>
      </ScrollView>
      <Dock>
        <Button
          label="Play the house ad"
          icon="play-circle"
          onPress={() => setIsHouseAdPlaying(true)}
        />
      </Dock>
    </AdOverlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: GUTTER },
});
