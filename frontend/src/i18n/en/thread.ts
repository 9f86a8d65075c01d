export const thread = {
  addPhoto: 'Attach a photo',
  photosNotSent: 'A photo did not upload. Retry it or remove it.',
};
