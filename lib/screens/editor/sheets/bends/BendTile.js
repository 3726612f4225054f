import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {FlameTile} from '../../../../components';
import {projectReducer, selectSettledProject} from '../../../../store/editor';
import {colors, spacing} from '../../../../theme';

const BEND_TILE_SIZE = 56;

const NO_EDITS = [];

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: spacing.md,
    backgroundColor: colors.hairline,
  },
});

/**
 * A small image of the open project with `edits`, a memoized array of actions, applied. It keeps its
 * last image while `isPaused`.
 */
export default function BendTile({edits = NO_EDITS, isPaused = false, style}) {
  const project = useSelector(selectSettledProject);
  const editedProject = useMemo(
    () => (isPaused ? null : edits.reduce(projectReducer, project)),
    [edits, isPaused, project],
  );
  return (
    <FlameTile
      project={editedProject}
      size={BEND_TILE_SIZE}
      style={[styles.tile, style]}
    />
  );
}
