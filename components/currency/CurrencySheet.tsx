import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { Panel } from '@/components/kit/Panel';
import { Sheet } from '@/components/kit/Sheet';
import { Tap } from '@/components/kit/Tap';
import { TextField } from '@/components/kit/TextField';
import { searchCurrencies } from '@/lib/basics/currencies';
import { GAP, GUTTER } from '@/lib/look/metrics';

type Props = {
  title: string;
  chosen: string;
  /** Listed first, with the chosen one, until something is searched for. */
  usual?: readonly string[];
  onChoose(code: string): void;
  onClose(): void;
};

/** Every current currency, searchable by code, name or country. */
export function CurrencySheet({ title, chosen, usual = [], onChoose, onClose }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const isPinned = (code: string): number =>
    Number(query === '' && (code === chosen || usual.includes(code)));
  const found = searchCurrencies(query).sort((a, b) => isPinned(b.code) - isPinned(a.code));

  function choose(code: string): void {
    onChoose(code);
    onClose();
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Panel style={styles.search}>
        <TextField
          autoFocus
          autoCorrect={false}
          label="Search"
          placeholder="Code, name or country"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => found[0] && choose(found[0].code)}
        />
      </Panel>
      {found.length === 0 ? (
        <BlankSlate icon="magnify" title="No such currency" text="Try its three-letter code, such as NOK." />
      ) : (
        <FlatList
          data={found}
          keyExtractor={(currency) => currency.code}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={16}
          renderItem={({ item: { code, name } }) => (
            <Tap
              aria-label={`${code}, ${name}${code === chosen ? ', chosen' : ''}`}
              onPress={() => choose(code)}
              style={styles.option}
            >
              <Copy variant="strong" style={styles.code}>
                {code}
              </Copy>
              <Copy tone="muted" numberOfLines={1} style={styles.name}>
                {name}
              </Copy>
              {code === chosen && <Glyph name="check" />}
            </Tap>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 8 },
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER + 14,
  },
  code: { minWidth: 44 },
  name: { flex: 1 },
});
