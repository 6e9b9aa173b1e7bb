import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { useWalletStore } from '../stores/walletStore';
import {
  AD_REWARD_HINT_COUNT,
  getAdAvailability,
  getRemainingAdCount,
  MAX_DAILY_AD_COUNT,
  MAX_HINT_BALANCE,
} from '../utils/wallet';

const AD_FAILED_MESSAGE = 'The ad couldn’t play. Try again.';

function describeOffer(wallet) {
  return {
    available: {
      icon: 'play-circle',
      label: `Watch ad for +${AD_REWARD_HINT_COUNT} hints`,
      caption: `${getRemainingAdCount(wallet)} of ${MAX_DAILY_AD_COUNT} ads left today`,
    },
    dailyLimit: {
      icon: 'moon-outline',
      label: 'No more ads today',
      caption: `You’ve watched all ${MAX_DAILY_AD_COUNT}. More at midnight.`,
    },
    balanceLimit: {
      icon: 'checkmark-circle-outline',
      label: 'You have plenty of hints',
      caption: `Ads return at ${MAX_HINT_BALANCE - AD_REWARD_HINT_COUNT} hints or fewer.`,
    },
  }[getAdAvailability(wallet)];
}

/** The "Watch ad" button over the number of ads left, or the reason why no ad is offered. */
export function AdOffer({ hasAdFailed, onWatchAd }) {
  const wallet = useWalletStore((state) => state.data);
  const { icon, label, caption } = describeOffer(wallet);

  useEffect(() => {
    if (hasAdFailed) AccessibilityInfo.announceForAccessibility(AD_FAILED_MESSAGE);
  }, [hasAdFailed]);

  return (
    <View style={styles.offer}>
      <Button
        label={label}
        icon={icon}
        disabled={getAdAvailability(wallet) !== 'available'}
        onPress={onWatchAd}
      />
      <AppText variant="caption" color={hasAdFailed ? 'error' : 'textMuted'} align="center">
        {hasAdFailed ? AD_FAILED_MESSAGE : caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.sm },
});
