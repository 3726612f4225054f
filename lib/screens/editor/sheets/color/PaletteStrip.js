import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {BUILT_IN_PALETTES} from '../../../../project/built-in-palettes';
import {
  getPaletteFields,
  isSamePalette,
} from '../../../../project/palette-edits';
import {selectProject} from '../../../../store/editor';
import {selectSavedPalettes} from '../../../../store/palettes';
import VariantStrip from './VariantStrip';

const createVariant = (group, palette, label = palette.name) => ({
  key: `${group} ${label}`,
  label,
  fields: getPaletteFields(palette),
});

const BUILT_IN_VARIANTS = BUILT_IN_PALETTES.map((palette) =>
  createVariant('built-in', palette),
);

/** The open project in its own palette, and in each saved and built-in one. */
export default function PaletteStrip() {
  const palette = useSelector((state) => selectProject(state).palette);
  const savedPalettes = useSelector(selectSavedPalettes);
  // An unlisted palette keeps its tile after another is applied, so that it can be chosen again.
  const [customPalette, setCustomPalette] = useState(null);
  const variants = useMemo(
    () => [
      ...(customPalette
        ? [createVariant('custom', customPalette, 'Custom')]
        : []),
      ...savedPalettes.map((saved) => createVariant('saved', saved)),
      ...BUILT_IN_VARIANTS,
    ],
    [customPalette, savedPalettes],
  );
  const selectedIndex = variants.findLastIndex(({fields}) =>
    isSamePalette(fields.palette, palette),
  );
  if (selectedIndex === -1) {
    setCustomPalette(palette);
  }
  return (
    <VariantStrip
      label="Palettes"
      variants={variants}
      selectedIndex={selectedIndex}
    />
  );
}
