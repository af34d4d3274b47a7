import { countOf } from '@gablewise/core/format';
import { useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../utils/toast';
import { useAction } from './useAction';
import { useWorkspace } from './useStores';

/** How many of a draft's photos are still being downscaled and copied. */
export const usePreparingCount = id =>
  useStore(useWorkspace().drafts, counts => counts[id] ?? 0);

/** The camera and gallery behind their permissions. `denied` names the one refused last. */
export const usePhotoSources = (id, showCamera) => {
  const { services, drafts } = useWorkspace();
  const { permissions, gallery } = services;
  const [denied, setDenied] = useState(null);

  const isAllowed = async source => {
    const allowed = await permissions.request(source);
    if (!allowed) setDenied(source);
    else if (denied === source) setDenied(null);
    return allowed;
  };

  const [openCamera] = useAction('The camera could not be opened', async () => {
    if (await isAllowed('camera')) showCamera();
  });

  const [openGallery, isPicking] = useAction(
    'The gallery could not be opened',
    async () => {
      if (!(await isAllowed('gallery'))) return;
      const { photos, unreadable } = await gallery.pick(drafts.roomLeft(id));
      const failed = unreadable + (await drafts.addPhotos(id, photos));
      if (failed > 0) {
        showToast(
          'error',
          `${countOf(failed, 'photo')} could not be added`,
          'Check that each is a picture stored on this phone, and that there is free space.',
        );
      }
    },
  );

  const [openSettings] = useAction('Settings could not be opened', () =>
    permissions.openSettings(),
  );

  return { denied, isPicking, openCamera, openGallery, openSettings };
};
