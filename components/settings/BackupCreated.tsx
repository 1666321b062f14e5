import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { FieldError } from '@/components/kit/FieldError';
import { Question } from '@/components/kit/Question';
import type { CreatedBackup } from '@/hooks/archive/useOutgoingFile';
import { counted } from '@/lib/basics/text';
import { MEGABYTE } from '@/lib/diary/limits';
import { contentsOf, lossesOf } from './backupWords';
import { SaveToFolder } from './SaveToFolder';

type Props = { file: CreatedBackup; shareError: string | undefined; onShare(): void; onClose(): void };

/** "Created" and not "saved": the share sheet does not tell whether the user put the file anywhere. */
export function BackupCreated({ file, shareError, onShare, onClose }: Props): ReactNode {
  const size = file.size < MEGABYTE ? 'under 1 MB' : counted(Math.round(file.size / MEGABYTE), 'MB', 'MB');
  return (
    <Question
      title="Backup file created"
      text={`It holds ${contentsOf(file.manifest)} (${size}).`}
      answers={[{ label: Platform.OS === 'web' ? 'Download again' : 'Share again', onPress: onShare }]}
      // The share sheet opens over this dialog. iOS could not show the dialog while the sheet is still up.
      onShow={onShare}
      cancelLabel="Done"
      onCancel={onClose}
    >
      <Copy tone="muted">Keep it somewhere other than this device.</Copy>
      <FieldError message={lossesOf(file.manifest)} />
      <FieldError message={shareError} />
      <SaveToFolder path={file.path} />
    </Question>
  );
}
