import {FlatList, StyleSheet, View} from 'react-native';

import {useLayoutSize} from '../hooks';
import {spacing} from '../theme';

const MAX_TILE_WIDTH = 220;

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  row: {gap: spacing.md, paddingBottom: spacing.lg},
});

function Grid({width, renderTile, ...props}) {
  const rowWidth = width - 2 * spacing.screen + spacing.md;
  const columnCount = Math.max(
    2,
    Math.ceil(rowWidth / (MAX_TILE_WIDTH + spacing.md)),
  );
  const tileWidth = rowWidth / columnCount - spacing.md;
  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
      renderItem={({item}) => (
        <View style={{width: tileWidth}}>{renderTile(item)}</View>
      )}
      {...props}
    />
  );
}

/**
 * A virtualized grid that fills the space above a footer. `renderTile(item)` fills a cell's width;
 * other props go to the `FlatList`.
 */
export default function TileGrid(props) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size && <Grid width={size.width} {...props} />}
    </View>
  );
}
