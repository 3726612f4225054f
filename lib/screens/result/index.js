export const ResultScreen = () => null;
