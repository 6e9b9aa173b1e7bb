import { Text } from 'react-native';

import { AppText } from '../../../shared/components';
import { createThemedStyles } from '../../../shared/styles';
import { splitAtMatches } from '../utils/search';

/** An `AppText` that shows `text` with each occurrence of one of `terms` highlighted. */
export function HighlightedText({ text, terms = [], ...textProps }) {
  const styles = useStyles();

  return (
    <AppText {...textProps}>
      {splitAtMatches(text, terms).map((span, index) =>
        span.isMatch ? (
          <Text key={index} style={styles.match}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.warning, backgroundColor: colors.warningContainer },
}));
