export const importReducer = () => null;
