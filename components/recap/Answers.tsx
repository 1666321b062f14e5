import type { ReactNode } from 'react';
import { Copy } from '@/components/kit/Copy';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { RATINGS } from '@/components/record/RatingChoice';
import { themedStyles } from '@/hooks/useColors';
import type { Rating } from '@/lib/diary/shape';
import { RADIUS, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';

const choiceOf = (wanted: Rating) => RATINGS.find(({ rating }) => rating === wanted)!;

/** What a swipe to each side means. Its button is on that side too. */
export const SIDES = { left: choiceOf('regretted'), right: choiceOf('satisfied') };

type Props = { onMark(rating: Rating): void; onSkip(): void };
type AnswerProps = { label: string; icon: GlyphName; onPress(): void };

/** Three buttons of equal weight, since no answer is the better one. */
export function Answers({ onMark, onSkip }: Props): ReactNode {
  return (
    <>
      <Answer {...SIDES.left} onPress={() => onMark(SIDES.left.rating)} />
      <Answer label="Skip" icon="debug-step-over" onPress={onSkip} />
      <Answer {...SIDES.right} onPress={() => onMark(SIDES.right.rating)} />
    </>
  );
}

function Answer({ label, icon, onPress }: AnswerProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.answer}>
      <Glyph name={icon} size={24} />
      <Copy variant="label" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Copy>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  answer: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
