import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {cardStyles, FlameTile} from '../../../../components';
import {isolateMove} from '../../../../project/move-edits';
import {selectSettledProject} from '../../../../store/editor';
import {sizes} from '../../../../theme';

const styles = StyleSheet.create({
  tile: {...cardStyles.image, borderRadius: 10},
});

/** A small image of the points that the Move `moveId` plots, even while it is hidden. */
export default function MoveTile({moveId}) {
  const project = useSelector(selectSettledProject);
  const isolatedProject = useMemo(
    () => isolateMove(project, moveId),
    [moveId, project],
  );
  return (
    <FlameTile
      project={isolatedProject}
      size={sizes.touchTarget}
      style={styles.tile}
    />
  );
}
