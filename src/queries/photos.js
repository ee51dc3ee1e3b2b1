import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createPhotoRequest } from '@services/photos/createPhotoRequest';
import { uploadPhoto } from '@services/photos/uploadPhoto';
import { useServices } from '@services/ServicesProvider';

/** Returns the expo-image source of a server photo. `size` is `thumb` or `full`. */
export function usePhotoSource(photoUrl, size) {
  const { api } = useServices();
  return useMemo(
    () => photoUrl && createPhotoRequest(api, photoUrl, { size }),
    [api, photoUrl, size],
  );
}

/** Returns the expo-image source of a DraftPhoto, preferring its local copy. */
export function useDraftPhotoSource({ fileName, url }) {
  const { photos } = useServices();
  const serverSource = usePhotoSource(url, 'thumb');
  const { data: fileUri } = useQuery({
    queryKey: ['photoFileUri', fileName],
    queryFn: fileName ? () => photos.getFileUri(fileName) : skipToken,
    staleTime: Infinity,
  });
  return fileName ? fileUri : serverSource;
}

/** The mutation takes `{ source, maxCount }` and calls `onPicked(fileNames)`. */
export function usePickPhotos(onPicked) {
  const { photos } = useServices();
  return useMutation({
    mutationFn: options => photos.pickPhotos(options),
    onSuccess: fileNames => onPicked(fileNames),
  });
}

export function useUploadPhoto() {
  const services = useServices();
  return (fileName, options) => uploadPhoto(services, fileName, options);
}
