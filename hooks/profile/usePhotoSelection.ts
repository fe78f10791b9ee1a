import { useMutation } from '@tanstack/react-query';

import type { PhotoSource } from '@/services/photo/PhotoPicker';

import { useServices } from '../useServices';

interface PhotoSelection {
  selectPhoto: (source: PhotoSource) => void;
  isSelecting: boolean;
  isPermissionDenied: boolean;
  hasFailed: boolean;
}

export function usePhotoSelection(onSelect: (photoUrl: string) => void): PhotoSelection {
  const { photoPicker } = useServices();
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
    onSuccess: (result) => {
      if (result.status === 'picked') onSelect(result.photoUrl);
    },
  });

  return {
    selectPhoto: mutate,
    isSelecting: isPending,
    isPermissionDenied: data?.status === 'permissionDenied',
    hasFailed: isError,
  };
}
