import { Pressable, StyleSheet, View } from 'react-native';

import { usePalette } from '../context/PaletteContext';

const EDGE_HEIGHT = 3;

/**
 * A button face on a bottom edge that compresses on press. `faceColor`, `borderColor` and
 * `edgeColor` name theme colors. With the face's border, the edge is 4 dp high.
 */
export function RaisedPressable({
  faceColor,
  edgeColor,
  borderColor = edgeColor,
  borderRadius,
  faceStyle,
  children,
  ...pressableProps
}) {
  const { colors } = usePalette();
  const edgeAppearance = { borderRadius, backgroundColor: colors[edgeColor] };
  const faceAppearance = {
    borderRadius,
    backgroundColor: colors[faceColor],
    borderColor: colors[borderColor],
  };

  return (
    <Pressable role="button" {...pressableProps}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, edgeAppearance]} />
          <View style={[styles.face, faceAppearance, faceStyle, pressed && styles.pressedFace]}>
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: EDGE_HEIGHT, right: 0, bottom: 0, left: 0 },
  face: { flexGrow: 1, justifyContent: 'center', marginBottom: EDGE_HEIGHT, borderWidth: 1 },
  pressedFace: { transform: [{ translateY: EDGE_HEIGHT }] },
});
