import Constants from 'expo-constants';
import { View } from 'react-native';

import { AppText } from '../../../shared/components';

export function AboutNote() {
  return (
    <View>
      <AppText variant="captionStrong" align="center">
        Refill {Constants.expoConfig.version}
      </AppText>
      <AppText variant="caption" align="center">
        Java practice, one blank at a time
      </AppText>
    </View>
  );
}
