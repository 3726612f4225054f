import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';

import {Tile} from '../../components';
import {formatEditDate} from './format-edit-date';
import ProjectThumbnail from './ProjectThumbnail';

/** A stored project's thumbnail, name and edit date. */
function ProjectTile({entry, now, onOpen, onShowActions}) {
  const {project} = entry;
  const showActions = () => onShowActions(project);
  return (
    <Tile
      title={project.name}
      caption={formatEditDate(project.updatedAt, now)}
      action={{
        label: `Actions for ${project.name}`,
        icon: Ellipsis,
        onPress: showActions,
      }}
      onPress={() => onOpen(project)}
      onLongPress={showActions}>
      <ProjectThumbnail entry={entry} />
    </Tile>
  );
}

export default memo(ProjectTile);
