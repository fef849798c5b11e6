export const photos = {
  title: 'Photos',
  counter: '{{number}} of {{total}}',
  photoLabel: 'Photo {{number}} of {{total}}',
  camera: 'Camera',
  library: 'Library',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  importing: 'Adding photo',
  cover: 'Cover',
  makeCover: 'Make cover',
  isCover: 'Cover photo',
  limitReached: 'A visit holds up to {{max}} photos. Delete one to add another.',
  unreadable_one:
    'Couldn’t read {{count}} photo. Try another, and check your phone’s free storage.',
  unreadable_other:
    'Couldn’t read {{count}} photos. Try others, and check your phone’s free storage.',
  unavailable: {
    camera: 'Couldn’t get a photo from the camera. Try again, or use the library.',
    library: 'Couldn’t get that photo from the library. Try again, or choose another.',
  },
  denied: {
    camera: {
      title: 'Camera access is off',
      message:
        'To take photos, allow Visitail to use the camera in your phone’s settings. You can also continue without one.',
    },
    library: {
      title: 'Photo access is off',
      message:
        'To choose photos, allow Visitail to access them in your phone’s settings. You can also continue without one.',
    },
  },
  deletion: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    message: 'It’s removed from this visit for good.',
  },
};
