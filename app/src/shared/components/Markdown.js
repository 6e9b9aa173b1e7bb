import { memo, useMemo } from 'react';
import { Text, View } from 'react-native';

import { createThemedStyles, FONT_FAMILIES, SPACING } from '../styles';
import { AppText } from './AppText';
import { CodeBlock } from './CodeBlock';
import { parseMarkdown } from '../utils/parseMarkdown';

/** Renders Markdown `text` in the typography `variant`: paragraphs, lists, bold and code. */
export const Markdown = memo(function Markdown({ text, variant = 'body', style }) {
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  return <BlockList blocks={blocks} variant={variant} style={style} />;
});

function BlockList({ blocks, variant, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.blockList, style]}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} variant={variant} />
      ))}
    </View>
  );
}

function Block({ block, variant }) {
  const styles = useStyles();

  if (block.type === 'code') return <CodeBlock code={block.code} />;

  if (block.type === 'list') {
    return block.items.map(({ marker, blocks }, index) => (
      <View key={index} style={styles.listItem}>
        <AppText variant={variant} style={styles.listMarker}>
          {marker}
        </AppText>
        <BlockList blocks={blocks} variant={variant} style={styles.listItemContent} />
      </View>
    ));
  }

  return (
    <AppText variant={variant}>
      {block.spans.map(({ text, kind }, index) =>
        kind === 'plain' ? (
          text
        ) : (
          <Text key={index} style={styles[kind]}>
            {text}
          </Text>
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blockList: { gap: 10 },
  listItem: { flexDirection: 'row', gap: SPACING.xs },
  listMarker: { flexShrink: 0, minWidth: 18, fontFamily: FONT_FAMILIES.bold, color: colors.link },
  listItemContent: { flexShrink: 1 },
  bold: { fontFamily: FONT_FAMILIES.bold, color: colors.heading },
  code: {
    fontFamily: FONT_FAMILIES.code,
    fontSize: 14,
    color: colors.link,
    backgroundColor: colors.inlineCodeContainer,
    borderRadius: SPACING.xs,
  },
}));
