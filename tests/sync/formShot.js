/** Presses the shutter in the form at `place`. Resolves to the photo's id. */
export const shootInForm = (phone, place, bytes) => {
  const uri = `camera/${phone.newId()}`;
  phone.cameraRoll.set(uri, bytes);
  const capturedAt = new Date(phone.now()).toISOString();
  const purpose = place.roomId ? 'reference' : 'issue';
  return phone.actions.takePhoto({ uri, capturedAt, purpose, place, inForm: true });
};
