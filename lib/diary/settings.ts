import { defaultTags } from './defaultTags';
import { SCHEMA_VERSION, type Diary, type Settings } from './shape';

export function freshDiary(defaultCurrency: string): Diary {
  return {
    schemaVersion: SCHEMA_VERSION,
    settings: { defaultCurrency, cardStatementDay: 1, holdHintSeen: false },
    tags: defaultTags(),
    stickerPacks: [],
    stickers: [],
    instalments: [],
    recurring: [],
    balances: [],
    months: [],
  };
}

export function withSettings(diary: Diary, settings: Partial<Settings>): Diary {
  return { ...diary, settings: { ...diary.settings, ...settings } };
}
