import type { ReactNode } from 'react';
import { Copy } from '@/components/kit/Copy';
import { PillButton } from '@/components/kit/PillButton';
import { WorkStatus } from '@/components/kit/WorkStatus';
import { useFolderCopy } from '@/hooks/archive/useFolderCopy';

export function SaveToFolder({ path }: { path: string }): ReactNode {
  const folder = useFolderCopy(path);
  if (!folder) return null;
  return (
    <>
      <PillButton icon="folder-outline" label="Save to a folder" onPress={folder.copy} />
      <WorkStatus progress={folder.isCopying ? 'Saving' : undefined} error={folder.error} />
      {folder.isCopied && <Copy aria-live="polite">Saved to the folder.</Copy>}
    </>
  );
}
