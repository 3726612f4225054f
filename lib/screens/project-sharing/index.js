export const useProjectSharing = () => ({
  getShareActions: () => [],
  dialog: null,
});
