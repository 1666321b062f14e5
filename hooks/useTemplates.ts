import { useMemo } from 'react';
import { logAgain } from '@/lib/actions/entries';
import { success } from '@/lib/basics/result';
import { withSettings } from '@/lib/diary/settings';
import type { Template } from '@/lib/diary/shape';
import { templatesOf } from '@/lib/views/templates';
import { confirmSaved } from './entry/confirmSaved';
import { openEntry } from './navigation';
import { useChangeOrSay, useDiaryPart, useServices } from './useDiary';
import { announce } from './useNotice';
import { useDiaryInTab } from './useSeenDiary';
import { useIsDiaryWhole } from './useStartUp';

/** Undefined until the diary is whole, since the counts would be short. */
export function useTemplates(): Template[] | undefined {
  const { diary, now } = useDiaryInTab();
  const isWhole = useIsDiaryWhole();
  return useMemo(() => (isWhole ? templatesOf(diary, now) : undefined), [diary, now, isWhole]);
}

/** Logs a template as it is. One that was split opens instead, since today's share is not known. */
export function useLogAgain(): (template: Template) => Promise<void> {
  const services = useServices();
  return async (template) => {
    if (template.original.splitShare) return openEntry({ like: template.original.id });
    const id = services.device.makeId();
    const saved = await logAgain(services, template, id);
    if (saved.ok) confirmSaved({ ...template.original, id }, saved.value);
    else announce(saved.reason);
  };
}

export function useHoldHint(): { isDue: boolean; dismiss(): void } {
  const change = useChangeOrSay();
  return {
    isDue: useDiaryPart((diary) => !diary.settings.holdHintSeen),
    dismiss: () => change((diary) => success(withSettings(diary, { holdHintSeen: true }))),
  };
}
