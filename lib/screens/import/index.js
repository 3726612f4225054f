export const ImportScreen = () => null;
export const useIncomingFiles = () => null;
