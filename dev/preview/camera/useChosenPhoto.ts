import {useEffect, useState} from 'react';

/** The photo chosen in the page around the phone; null without one. */
export const useChosenPhoto = (): ImageBitmap | null => {
  const [photo, setPhoto] = useState<ImageBitmap | null>(null);
  useEffect(() => {
    const input =
      window.parent.document.querySelector<HTMLInputElement>('#camera-photo');
    const readPhoto = async () => {
      const file = input?.files?.[0];
      setPhoto(file ? await createImageBitmap(file).catch(() => null) : null);
    };
    readPhoto();
    input?.addEventListener('change', readPhoto);
    return () => input?.removeEventListener('change', readPhoto);
  }, []);
  return photo;
};
