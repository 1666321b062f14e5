import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/kit/RoundButton';
import { Tile } from '@/components/sameAgain/Tile';
import type { UpdateEntry } from '@/hooks/entry/useEntryForm';
import { useSuggestions } from '@/hooks/entry/useEntryOffers';
import { useTags } from '@/hooks/useDiary';
import { withSuggestion } from '@/lib/diary/entry/prefill';
import { tagNames, titleOf } from '@/lib/views/titles';
import { SaveButton } from './SaveButton';

type Props = { typedName: string; isSaving: boolean; update: UpdateEntry; onKeypad(): void; onSave(): void };

/** Rides on the system keyboard in the keypad's place: earlier names, and Save. */
export function SaveBar({ typedName, isSaving, update, onKeypad, onSave }: Props): ReactNode {
  const tags = useTags();
  const suggestions = useSuggestions(typedName);
  return (
    <>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.row}
        >
          {suggestions.map(({ key, last, photo }) => {
            const names = tagNames(tags, last.tagIds).join(', ');
            return (
              <Tile
                key={key}
                aria-label={`Suggestion: ${last.name}, ${names}`}
                photo={photo}
                tagIds={last.tagIds}
                title={titleOf(tags, last)}
                detail={names}
                onPress={() => {
                  update((values) => withSuggestion(values, last, tags));
                  onKeypad();
                }}
              />
            );
          })}
        </ScrollView>
      )}
      <View style={styles.row}>
        <RoundButton look="outlined" icon="dialpad" label="Keypad" onPress={onKeypad} />
        <SaveButton isSaving={isSaving} onPress={onSave} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
