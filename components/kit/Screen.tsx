import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/hooks/useColors';
import { GAP, GUTTER } from '@/lib/look/metrics';
import { AboveKeyboard } from './Keyboard';
import { NoticeBar } from './NoticeBar';

type Props = {
  /** Stays in place. A tab's header scrolls away instead: see `useFadingHeader`. */
  header?: ReactNode;
  /** A row of buttons, pinned. */
  footer?: ReactNode;
  /** Lies over the foot of the content, under the notice. */
  floating?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  isTab?: boolean;
  hidesNotices?: boolean;
  children: ReactNode;
};

/** The frame of every screen: clear of the system's bars and the keyboard, with room for a notice. */
export function Screen({ header, footer, floating, isTab, hidesNotices, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard style={styles.screen}>
      <View style={[styles.body, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
        {header}
        <View style={styles.body}>
          {children}
          <View style={styles.floating}>
            {!hidesNotices && <NoticeBar />}
            {floating}
          </View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
