import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, BottomSheet } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';

/** A sheet with `title` and `description` over `children`, which mount each time it opens. */
export function SettingsSheet({ title, description, isVisible, onClose, children }) {
  return (
    <BottomSheet label={title} isVisible={isVisible} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption">{description}</AppText>
        </View>
        {children}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
