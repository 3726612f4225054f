import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Header, PreviewScreen, UndoRedoButtons} from '../../components';
import {
  ExportFooter,
  useFraming,
  useStillProject,
} from '../../components/output';
import {useBackButton, useUndoScope} from '../../hooks';
import {DEFAULT_CLIP} from '../../project/clip';
import {parseSize} from '../../renderer/image-size';
import {selectProject, updateProject} from '../../store/editor';
import {getNoEffectReason} from './change-text';
import ChangeList from './ChangeList';
import {createExportRequest, getSupportedSize} from './clip-requests';
import ClipPreview from './ClipPreview';
import ClipSettings from './ClipSettings';
import ClipSummary from './ClipSummary';
import StarterBar from './StarterBar';

const selectClip = (state) => selectProject(state).clip ?? DEFAULT_CLIP;

function getExportDisabledReason(project, changes) {
  if (changes.length === 0) {
    return 'Add a change first.';
  }
  return (
    changes.every((change) => getNoEffectReason(project, change)) &&
    'Nothing moves yet. Edit a change, or add another.'
  );
}

/** Edits, previews and exports the clip of the open project. */
export default function AnimateScreen() {
  useUndoScope();
  const dispatch = useDispatch();
  const stillProject = useStillProject();
  const clip = useSelector(selectClip);
  const framing = useFraming(parseSize(getSupportedSize(clip)));
  const camera = framing.storedCamera ?? stillProject.camera;
  const project = useMemo(
    () => ({...stillProject, camera}),
    [camera, stillProject],
  );
  const request = useMemo(
    () => createExportRequest(project, clip),
    [clip, project],
  );
  const [stillFraction, setStillFraction] = useState(0);
  const [expandedIndex, setExpandedIndex] = useState(null);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const isChangeOpen = !areSettingsOpen && Boolean(clip.changes[expandedIndex]);

  useBackButton(() => setAreSettingsOpen(false), areSettingsOpen);

  const updateClip = (fields) =>
    dispatch(updateProject({clip: {...clip, ...fields}}));

  return (
    <PreviewScreen
      minPreviewFraction={areSettingsOpen || isChangeOpen ? 0.38 : 0.58}
      header={<Header title="Animate" actions={<UndoRedoButtons />} />}
      preview={
        <ClipPreview
          project={project}
          clip={clip}
          size={request}
          framing={framing}
          stillFraction={stillFraction}
          onSeek={setStillFraction}
        />
      }
      footer={
        <ExportFooter
          label="Export clip"
          request={request}
          disabledReason={getExportDisabledReason(project, clip.changes)}
        />
      }>
      <StarterBar
        project={project}
        clip={clip}
        isHidden={areSettingsOpen}
        onChange={updateClip}
        onExpand={setExpandedIndex}
      />
      {!areSettingsOpen && (
        <ChangeList
          project={project}
          clip={clip}
          expandedIndex={expandedIndex}
          onChange={updateClip}
          onExpand={setExpandedIndex}
          onSeek={setStillFraction}
        />
      )}
      {!isChangeOpen && (
        <ClipSummary
          clip={clip}
          isExpanded={areSettingsOpen}
          onPress={() => setAreSettingsOpen(!areSettingsOpen)}
        />
      )}
      {areSettingsOpen && <ClipSettings clip={clip} onChange={updateClip} />}
    </PreviewScreen>
  );
}
