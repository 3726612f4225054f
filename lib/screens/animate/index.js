export const AnimateScreen = () => null;
