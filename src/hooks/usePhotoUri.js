import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsOnline, useWorkspace } from './useStores';

/** A photo's uri: undefined while it is looked for, null if it cannot be had. */
export const usePhotoUri = (reportId, photoId) => {
  const { photoFiles } = useWorkspace();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (photoId) photoFiles.locate(reportId, photoId);
  }, [photoFiles, reportId, photoId, isOnline]);
  return useStore(photoFiles, uris => uris[photoId]);
};
