// A hidden tab keeps syncing by itself, and a closed one cannot.
const backgroundSyncService = {
  define: () => {},
  schedule: async () => {},
};

export default backgroundSyncService;
