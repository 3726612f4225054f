import {useState} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';

import {
  SegmentedControl,
  SwitchRow,
  Text,
  UndoableNumberField,
} from '../../../components';
import {LIMITS} from '../../../project/limits';
import {
  selectProject,
  updateProject,
  updateSymmetry,
} from '../../../store/editor';
import SheetScrollView from './SheetScrollView';
import SymmetryDiagram from './SymmetryDiagram';

const MODE_OPTIONS = [
  {value: 'iterated', label: 'Woven'},
  {value: 'plotted', label: 'Copies'},
];

const MODE_DESCRIPTIONS = {
  iterated:
    'The turns feed back into the Moves, so flowers grow inside flowers.',
  plotted:
    'The finished picture repeats around the center, and every copy stays crisp.',
};

const LENS_DESCRIPTION =
  'The turns feed back into the Moves. The Lens comes after them and can hide them.';

function selectSymmetry(state) {
  const {symmetry, symmetryMode, isMirrored, mirrorAngle, camera, lens} =
    selectProject(state);
  return {
    symmetry,
    symmetryMode,
    isMirrored,
    isMirrorRotated: isMirrored && (mirrorAngle + camera.rotation) % 180 !== 0,
    isBeforeLens: symmetryMode === 'iterated' && Boolean(lens?.enabled),
  };
}

/** Sets the rotational order, its mode and the mirror. */
export default function SymmetrySheet() {
  const {dispatch, getState} = useStore();
  const {symmetry, symmetryMode, isMirrored, isMirrorRotated, isBeforeLens} =
    useSelector(selectSymmetry, shallowEqual);
  const [previousProject] = useState(() => selectProject(getState()));
  const [isModeFixed, setIsModeFixed] = useState(false);

  /** A return to the symmetry that the sheet opened with also restores its mode and view. */
  function changeGroup(fields) {
    const group = {symmetry, isMirrored, ...fields};
    const {symmetryMode: previousMode, camera, exposureView} = previousProject;
    const isRestored =
      !isModeFixed &&
      group.symmetry === previousProject.symmetry &&
      group.isMirrored === previousProject.isMirrored;
    dispatch(
      isRestored
        ? updateProject({
            ...fields,
            symmetryMode: previousMode,
            camera,
            exposureView,
          })
        : updateSymmetry(fields, {previousProject, isModeFixed}),
    );
  }

  function changeMode(mode) {
    setIsModeFixed(true);
    if (mode !== symmetryMode) {
      dispatch(
        updateSymmetry(
          {symmetryMode: mode},
          {previousProject, isModeFixed: true},
        ),
      );
    }
  }

  function changeMirror(isEnabled) {
    const {rotation} = selectProject(getState()).camera;
    changeGroup({
      isMirrored: isEnabled,
      mirrorAngle: isEnabled ? 0 - rotation : 0,
    });
  }

  return (
    <SheetScrollView>
      <UndoableNumberField
        label="Symmetry"
        hint={symmetry === 1 ? 'off' : `${symmetry}-fold`}
        format={{isInteger: true}}
        value={symmetry}
        range={LIMITS.symmetry}
        onChange={(value) => changeGroup({symmetry: value})}
      />
      <SegmentedControl
        label="Kind of symmetry"
        options={MODE_OPTIONS}
        value={symmetryMode}
        onChange={changeMode}
      />
      <Text variant="caption" color="secondary">
        {isBeforeLens ? LENS_DESCRIPTION : MODE_DESCRIPTIONS[symmetryMode]}
      </Text>
      <SwitchRow
        label="Mirror"
        description={
          isMirrorRotated
            ? 'Has turned with the view'
            : 'Reflects left and right'
        }
        value={isMirrored}
        onChange={changeMirror}
      />
      <SymmetryDiagram symmetry={symmetry} isMirrored={isMirrored} />
    </SheetScrollView>
  );
}
