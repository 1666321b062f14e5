import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { undoNotice, useNotice } from '@/hooks/useNotice';
import { useIsInFront } from '@/hooks/useSeenDiary';
import { useSpoken } from '@/hooks/useSpoken';
import { GUTTER, RADIUS, TARGET } from '@/lib/look/metrics';
import { Copy } from './Copy';
import { Tap } from './Tap';

/** The current notice and its Undo, on the screen that is in front. */
export function NoticeBar(): ReactNode {
  const styles = useStyles();
  const current = useNotice();
  const notice = useIsInFront() ? current : undefined;
  useSpoken(notice?.text);
  if (!notice) return null;
  return (
    <View style={styles.bar}>
      <Copy role="status" tone="onPrimary" style={styles.text}>
        {notice.text}
      </Copy>
      {notice.undo && (
        <Tap onPress={() => void undoNotice()} style={styles.undo}>
          <Copy variant="strong" tone="onPrimary">
            Undo
          </Copy>
        </Tap>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: 13 },
  undo: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: GUTTER },
}));
