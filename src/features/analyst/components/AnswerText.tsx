import {ThemedText} from '@shared/components';

interface AnswerTextProps {
  answer: string;
  /** Its first occurrence in `answer` is emphasized. */
  highlight: string | null;
}

export function AnswerText({answer, highlight}: AnswerTextProps) {
  if (!highlight || !answer.includes(highlight)) {
    return <ThemedText selectable>{answer}</ThemedText>;
  }
  const startIndex = answer.indexOf(highlight);
  return (
    <ThemedText selectable>
      {answer.slice(0, startIndex)}
      <ThemedText weight="semibold">{highlight}</ThemedText>
      {answer.slice(startIndex + highlight.length)}
    </ThemedText>
  );
}
