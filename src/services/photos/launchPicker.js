import { PHOTO_MAX_EDGE_PIXELS } from '@lamplike/rules';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PhotoPickerError } from './PhotoService';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_EDGE_PIXELS,
  maxHeight: PHOTO_MAX_EDGE_PIXELS,
  // Must be below 1: iOS re-encodes a HEIC that needs no resizing as JPEG only then.
  quality: 0.8,
};

/** Resolves to at most `maxCount` picker assets, or to `[]` if the member cancels. */
export async function launchPicker({ source, maxCount }) {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = source === 'camera' ? await openCamera() : await openGallery(maxCount);
  if (errorCode) {
    throw new PhotoPickerError(
      errorCode === 'camera_unavailable' ? errorCode : 'picker_failed',
      errorMessage,
    );
  }
  // An iCloud photo that cannot be downloaded has a `uri` but no file.
  if (assets.some(asset => !asset.fileSize)) {
    throw new PhotoPickerError('picker_failed', 'An asset has no fileSize');
  }
  // The document picker of older Android versions ignores selectionLimit.
  return assets.slice(0, maxCount);
}

async function openCamera() {
  const permissionStatus = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (permissionStatus === RESULTS.UNAVAILABLE) {
    throw new PhotoPickerError('camera_unavailable');
  }
  if (permissionStatus !== RESULTS.GRANTED) {
    throw new PhotoPickerError('permission_denied');
  }
  return launchCamera(PICKER_OPTIONS);
}

// The system's picker runs outside the app, so it needs no permission.
function openGallery(selectionLimit) {
  return launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit });
}
