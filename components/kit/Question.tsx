import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { COLUMN_WIDTH, GAP, GUTTER, RADIUS } from '@/lib/look/metrics';
import { Copy } from './Copy';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';

type Props = {
  title: string;
  text?: string;
  /** The last is the main one. */
  answers: readonly { label: string; onPress(): void }[];
  onCancel(): void;
  cancelLabel?: string;
  onShow?(): void;
  /** For the last child of an Overlay that an answer closes. iOS cannot dismiss two modals at once. */
  closesOverlay?: boolean;
  children?: ReactNode;
};

/** A Paper dialog, since the system's alerts turn red. Mount it to show it. */
export function Question({
  title,
  text,
  answers,
  onCancel,
  cancelLabel = 'Cancel',
  closesOverlay,
  onShow,
  children,
}: Props): ReactNode {
  const dialog = (
    <Dialog visible onDismiss={onCancel} style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Copy variant="title" role="heading">
          {title}
        </Copy>
        {text && <Copy tone="muted">{text}</Copy>}
        {children}
      </ScrollView>
      <Dialog.Actions style={styles.answers}>
        <PillButton mode="text" label={cancelLabel} onPress={onCancel} />
        {answers.map((answer, index) => (
          <PillButton
            key={answer.label}
            mode={index === answers.length - 1 ? 'contained' : 'text'}
            {...answer}
          />
        ))}
      </Dialog.Actions>
    </Dialog>
  );
  if (closesOverlay && Platform.OS === 'ios') return dialog;
  return (
    <Overlay label={title} onClose={onCancel} onShow={onShow}>
      {dialog}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    flexShrink: 1,
    maxHeight: '100%',
    marginVertical: 8,
    maxWidth: COLUMN_WIDTH - 2 * GUTTER,
    alignSelf: 'center',
    borderRadius: RADIUS,
  },
  content: { gap: GAP, paddingHorizontal: 20, paddingBottom: GUTTER },
  answers: { flexWrap: 'wrap', rowGap: 4, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
