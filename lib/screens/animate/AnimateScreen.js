import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {Header, PreviewScreen, UndoRedoButtons} from '../../components';
import {ExportFooter} from '../../components/output';
import {useRenderSpeed, useUndoScope} from '../../hooks';
import {DEFAULT_CLIP, hasProperty} from '../../project/clip';
import {selectProject, updateProject} from '../../store/editor';
import {createExportRequest} from './clip-requests';
import ClipControls from './ClipControls';
import ClipPreview from './ClipPreview';

/** Fits the settings below the starters, or below one change. */
const RESERVED_HEIGHT = 712;

const selectProjectWithoutClip = (state) => ({
  ...selectProject(state),
  clip: null,
});

const selectClip = (state) => selectProject(state).clip ?? DEFAULT_CLIP;

/** Edits, previews and exports the clip of the open project. */
export default function AnimateScreen() {
  const dispatch = useDispatch();
  // Without its clip, the project keeps its identity through the edits of this screen.
  const project = useSelector(selectProjectWithoutClip, shallowEqual);
  const clip = useSelector(selectClip);
  const renderSpeed = useRenderSpeed(project, {isEveryCopyPlotted: true});
  const request = createExportRequest(project, clip);
  const hasMotion = clip.changes.some((change) => hasProperty(project, change));

  useUndoScope();

  const updateClip = (fields) =>
    dispatch(updateProject({clip: {...clip, ...fields}}));

  return (
    <PreviewScreen
      reservedHeight={RESERVED_HEIGHT}
      header={<Header title="Animate" actions={<UndoRedoButtons />} />}
      preview={<ClipPreview project={project} clip={clip} size={request} />}
      footer={
        <ExportFooter
          label="Export clip"
          request={request}
          renderSpeed={renderSpeed}
          disabledReason={!hasMotion && 'Add a change first.'}
        />
      }>
      <ClipControls project={project} clip={clip} onChange={updateClip} />
    </PreviewScreen>
  );
}
