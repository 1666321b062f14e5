import { useEffect, useRef, useState } from 'react';
import { importPhoto, type PhotoImport } from '@/lib/actions/importPhoto';
import { done, type Result } from '@/lib/basics/result';
import { withPhoto } from '@/lib/diary/entry/dating';
import { pathsOf } from '@/lib/diary/files';
import type { Placements } from '@/lib/diary/placements';
import type { PhotoSource } from '@/lib/diary/shape';
import type { PickedImage } from '@/lib/ports/pictures';
import { useHandOff } from '@/lib/state/handOff';
import { useServices } from '../useDiary';
import { useStableCallback } from '../useStableCallback';
import { useCameraDenial } from './useCameraDenial';
import type { EntryForm } from './useEntryForm';

export type EntryPhoto = {
  /** The picked image, shown while it is being copied in. */
  previewUri?: string;
  error?: string;
  isCameraDenied: boolean;
  choose(source: PhotoSource): void;
  remove(): void;
  /** Sets the photo's stickers. */
  place(placements: Placements | undefined): void;
  /** Waits for the photo that is being copied in, if there is one. */
  settled(): Promise<Result<unknown>>;
};

export function useEntryPhoto({ values, update, latest }: EntryForm): EntryPhoto {
  const services = useServices();
  const { device, drafts, files } = services;
  const [isCameraDenied, checkCamera] = useCameraDenial();
  const [progress, setProgress] = useState<{ previewUri?: string; error?: string }>({});
  const wanted = useRef<PhotoImport>(undefined);
  const isPicking = useRef(false);
  const [imports] = useState(() => new Set<PhotoImport>());

  const attach = useStableCallback(async (image: PickedImage, source: PhotoSource) => {
    const job = importPhoto(services, image, source);
    imports.add(job);
    wanted.current = job;
    setProgress({ previewUri: image.uri });
    const photo = await job.photo;
    if (wanted.current !== job) return;
    wanted.current = undefined;
    update((entry, now) => (photo.ok ? withPhoto(entry, photo.value, now) : entry));
    setProgress(photo.ok ? {} : { error: photo.reason });
  });

  const pick = useStableCallback(async (source: PhotoSource) => {
    if (isPicking.current) return;
    isPicking.current = true;
    // Android may kill the app behind the camera, so the entry goes to disk first.
    await drafts.keep({ values: latest(), awaiting: source });
    const picked = await (source === 'camera' ? device.picker.takePhoto() : device.picker.chooseImages());
    isPicking.current = false;
    if (picked.ok && picked.value[0]) return attach(picked.value[0], source);
    update((entry) => entry);
    checkCamera();
    if (!picked.ok) setProgress((shown) => ({ ...shown, error: picked.reason }));
  });

  const handed = useHandOff((handOff) => handOff.photo);
  useEffect(() => {
    if (!handed) return;
    useHandOff.setState({ photo: undefined });
    void (handed.image ? attach(handed.image, handed.source) : pick(handed.source));
  }, [handed, attach, pick]);

  useEffect(() => files.hold(pathsOf(values.photo)), [files, values.photo]);
  // By the time that an import is released, the draft or the diary has its photo.
  useEffect(() => () => imports.forEach((job) => void job.photo.then(job.release)), [imports]);

  return {
    ...progress,
    isCameraDenied,
    choose: useStableCallback((source) => void pick(source)),
    remove: useStableCallback(() => {
      wanted.current = undefined;
      setProgress({});
      update((entry, now) => withPhoto(entry, undefined, now));
    }),
    place: useStableCallback((placements) =>
      update((entry) => ({ ...entry, photo: entry.photo && { ...entry.photo, placements } })),
    ),
    settled: async () => wanted.current?.photo ?? done,
  };
}
