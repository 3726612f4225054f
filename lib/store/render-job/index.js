export const renderJobReducer = () => null;
