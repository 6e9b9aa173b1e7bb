import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../shared/styles';
import { abbreviateCallStack, formatCall } from '../utils/stepText';

const LIST_HEIGHT = 68;

/** The running call of `callStack` and its callers in one row, which expands to list them in full. */
export const CallStack = memo(function CallStack({ callStack }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const [currentLabel, ...callerLabels] = abbreviateCallStack(callStack);

  return (
    <View style={styles.callStack}>
      <Touchable
        aria-label={`Call stack, depth ${callStack.length}: ${formatCall(callStack[0])}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Icon name="layers-outline" size={16} color="textMuted" />
        <AppText variant="codeSmall">{callStack.length}</AppText>
        <View style={styles.currentCall}>
          <AppText variant="codeSmall" color="success" numberOfLines={1}>
            {currentLabel}
          </AppText>
        </View>
        <AppText variant="codeSmall" color="textMuted" numberOfLines={1} style={styles.callers}>
          {callerLabels.map((label) => `← ${label}`).join(' ')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <ScrollView tabIndex={0} style={styles.list} contentContainerStyle={styles.listContent}>
          {callStack.map((call, index) => (
            <AppText key={index} variant="codeSmall" color={index === 0 ? 'success' : 'textMuted'}>
              {formatCall(call)}
            </AppText>
          ))}
        </ScrollView>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  callStack: { borderBottomWidth: 1, borderBottomColor: colors.border },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  currentCall: {
    flexShrink: 1,
    marginHorizontal: 2,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.successContainer,
  },
  callers: { flex: 1 },
  // A fixed height, so that a deeper call does not push the values down.
  list: { height: LIST_HEIGHT },
  listContent: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));
