export const PaletteScreen = () => null;
