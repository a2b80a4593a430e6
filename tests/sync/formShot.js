/** Presses the shutter in the form at `place`. Resolves to the draft's id. */
export const shootInForm = (phone, place, bytes) => {
  const uri = `camera/${phone.newId()}`;
  phone.cameraRoll.set(uri, bytes);
  return phone.actions.keepDraft({ uri, capturedAt: new Date(phone.now()).toISOString(), place });
};
