import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../styles';
import { Card } from './Card';

/** A card that draws a divider between its children, which are usually `ListRow`s. */
export function ListCard({ children, ...viewProps }) {
  const styles = useStyles();

  return (
    <Card style={styles.card} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
