import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RoundButton } from '@/components/kit/RoundButton';
import { openEntry } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/useColors';
import { useLogAgain, useTemplates } from '@/hooks/useTemplates';
import { GUTTER } from '@/lib/look/metrics';
import { AddButton } from './AddButton';
import { HoldHint } from './HoldHint';
import { TemplateTile } from './TemplateTile';

const HOLD_ACTIONS = [{ name: 'longpress', label: 'Log it as it is' }];

/** Every way to start a record, in reach of a thumb. */
export function Dock(): ReactNode {
  const styles = useStyles();
  const templates = useTemplates() ?? [];
  const logAgain = useLogAgain();
  const hasTemplates = templates.length > 0;
  return (
    <View style={hasTemplates ? styles.shelf : styles.bare}>
      {hasTemplates && <HoldHint />}
      <View style={[styles.row, styles.bare]}>
        {hasTemplates && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.tiles}
          >
            {templates.map((template) => (
              <TemplateTile
                key={template.key}
                template={template}
                among={templates}
                onPress={() => openEntry({ like: template.original.id })}
                onLongPress={() => void logAgain(template)}
                accessibilityActions={HOLD_ACTIONS}
                onAccessibilityAction={() => void logAgain(template)}
              />
            ))}
          </ScrollView>
        )}
        <RoundButton
          look="outlined"
          size={48}
          icon="camera-outline"
          label="Take photo"
          onPress={() => openEntry({}, { source: 'camera' })}
        />
        <AddButton />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bare: { pointerEvents: 'box-none' },
  shelf: { backgroundColor: colors.background, boxShadow: `0 -6px 10px ${colors.background}` },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingRight: GUTTER,
    paddingBottom: 10,
  },
  strip: { flex: 1, borderTopRightRadius: 16, borderBottomRightRadius: 16 },
  tiles: { gap: 8, paddingLeft: GUTTER },
}));
