import { useState, type ReactNode } from 'react';
import { Layer } from '@/components/kit/Layer';
import { RoundButton } from '@/components/kit/RoundButton';
import { Timeline } from '@/components/timeline/Timeline';
import { toggleAlbum, useIsAlbumShown } from '@/hooks/useAlbum';
import { AlbumShelf } from './AlbumShelf';

const SHOW_TAGS = <RoundButton icon="view-grid-outline" label="Show tags" onPress={toggleAlbum} />;
const SHOW_TIMELINE = <RoundButton icon="view-agenda-outline" label="Show timeline" onPress={toggleAlbum} />;

/** The Timeline and the albums. Each keeps its place while the other is shown. */
export function SpendingTab(): ReactNode {
  const isAlbumShown = useIsAlbumShown();
  const [wasAlbumShown, setWasAlbumShown] = useState(false);
  if (isAlbumShown && !wasAlbumShown) setWasAlbumShown(true);
  return (
    <>
      <Layer isShown={!isAlbumShown}>
        <Timeline headerAction={SHOW_TAGS} />
      </Layer>
      {wasAlbumShown && (
        <Layer isShown={isAlbumShown}>
          <AlbumShelf headerAction={SHOW_TIMELINE} />
        </Layer>
      )}
    </>
  );
}
