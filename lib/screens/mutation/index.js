export const MutationScreen = () => null;
