export const media = {
  photo: 'Photo',
  add: 'Add a picture',
  change: 'Tap to change',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  remove: 'Remove picture',
  errors: {
    cameraUnavailable:
      'This phone has no camera. Choose from the gallery instead.',
    unsupportedImage:
      'This picture could not be used. Choose a JPEG or PNG under 10 MB.',
  },
};
