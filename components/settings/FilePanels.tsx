import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/kit/ActionRow';
import { FieldError } from '@/components/kit/FieldError';
import type { GlyphName } from '@/components/kit/Glyph';
import { Panel } from '@/components/kit/Panel';
import { PillButton } from '@/components/kit/PillButton';
import { ProgressLine } from '@/components/kit/ProgressLine';
import { Question } from '@/components/kit/Question';
import { useOutgoingFile, type OutgoingKind } from '@/hooks/archive/useOutgoingFile';
import { BackupCreated } from './BackupCreated';
import { Restore } from './Restore';

const ROWS: Record<OutgoingKind, { icon: GlyphName; label: string; detail: string }> = {
  csv: { icon: 'file-delimited-outline', label: 'Export CSV', detail: 'For a spreadsheet' },
  json: { icon: 'code-json', label: 'Export JSON', detail: 'For a script or an AI assistant' },
  zip: {
    icon: 'folder-zip-outline',
    label: 'Create full backup file',
    detail: 'Everything, photos included',
  },
};

/** Export, backup and restore, one at a time. */
export function FilePanels(): ReactNode {
  const { state, start, share, dismiss } = useOutgoingFile();
  const isBusy = state.phase === 'working';

  // Progress takes the row's place. It is no dialog, which the share sheet would have to wait for on iOS.
  function row(kind: OutgoingKind): ReactNode {
    if (!isBusy || state.kind !== kind) {
      return <ActionRow staysHere {...ROWS[kind]} disabled={isBusy} onPress={() => start(kind)} />;
    }
    return (
      <View style={styles.progress}>
        <ProgressLine stage="Starting" percent={0} {...state.progress} />
        <PillButton mode="text" label="Cancel" onPress={dismiss} />
      </View>
    );
  }

  return (
    <>
      <Panel>
        {row('csv')}
        {row('json')}
      </Panel>
      <Panel>
        {row('zip')}
        <Restore>
          {(choose) => (
            <ActionRow
              staysHere
              icon="backup-restore"
              label="Restore from backup file"
              detail="Replaces the current data"
              disabled={isBusy}
              onPress={choose}
            />
          )}
        </Restore>
      </Panel>
      {state.phase === 'backedUp' && (
        <BackupCreated
          file={state.file}
          shareError={state.shareError}
          onShare={() => share(state.file)}
          onClose={dismiss}
        />
      )}
      {state.phase === 'failed' && (
        <Question
          title={state.kind === 'zip' ? 'No backup file was created' : 'Nothing was exported'}
          answers={[]}
          cancelLabel="Close"
          onCancel={dismiss}
        >
          <FieldError message={state.reason} />
        </Question>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 6,
  },
});
