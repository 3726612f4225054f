export const TraceOverlay = () => null;
