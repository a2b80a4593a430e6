/** What differs between a phone's camera and a browser's. `frame` is the view around the camera. */
const shutterService = {
  /** Resolves once a camera that reported itself ready can really shoot. */
  tune: async () => {},

  /** Resolves when the scene is caught. `uri` may be a promise: the file follows. */
  async shoot({ camera }) {
    const { uri } = await camera.takePictureAsync({ quality: 0.9, shutterSound: false });
    return { uri };
  },

  /** The caller has copied the shot. The system clears the camera's cache folder itself. */
  release: () => {},
};

export default shutterService;
