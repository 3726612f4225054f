export const RenderScreen = () => null;
