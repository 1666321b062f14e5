import { useState, type ReactNode } from 'react';
import { Layer } from '@/components/kit/Layer';
import { RoundButton } from '@/components/kit/RoundButton';
import { Waiting } from '@/components/kit/Waiting';
import { Timeline } from '@/components/timeline/Timeline';
import { toggleAlbum, useIsAlbumShown } from '@/hooks/useAlbum';
import { useIsDiaryWhole } from '@/hooks/useStartUp';
import { AlbumShelf } from './AlbumShelf';

const TIMELINE = (
  <Timeline headerAction={<RoundButton icon="view-grid-outline" label="Show tags" onPress={toggleAlbum} />} />
);
const ALBUMS = (
  <AlbumShelf
    headerAction={<RoundButton icon="view-agenda-outline" label="Show timeline" onPress={toggleAlbum} />}
  />
);

/** The Timeline and the albums. Each keeps its place while the other is shown. */
export function SpendingTab(): ReactNode {
  const isAlbumShown = useIsAlbumShown();
  const isDiaryWhole = useIsDiaryWhole();
  const [wasAlbumShown, setWasAlbumShown] = useState(false);
  if (isAlbumShown && !wasAlbumShown) setWasAlbumShown(true);
  return (
    <>
      <Layer isShown={!isAlbumShown}>{TIMELINE}</Layer>
      {wasAlbumShown && <Layer isShown={isAlbumShown}>{isDiaryWhole ? ALBUMS : <Waiting />}</Layer>}
    </>
  );
}
