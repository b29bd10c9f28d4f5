import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';

interface QuestionCardProps<Answer> {
  /** What it is about, such as a column's header. */
  subject?: string;
  text: string;
  options: { label: string; answer: Answer; isChosen: boolean }[];
  onAnswer: (answer: Answer) => void;
  children?: ReactNode;
}

/** It stands out until it is answered, and stays so that the answer can be changed. */
export function QuestionCard<Answer>({
  subject,
  text,
  options,
  onAnswer,
  children,
}: QuestionCardProps<Answer>): ReactElement {
  const isOpen = !options.some(({ isChosen }) => isChosen);
  return (
    <View
      role="group"
      aria-label={text}
      className={`gap-1.5 rounded-card border px-4 pb-2.5 pt-3.5 ${isOpen ? 'border-champagne bg-cream' : 'border-line bg-card'}`}
    >
      {subject ? (
        <AppText size="caps" tone="bronze" numberOfLines={2}>
          {subject}
        </AppText>
      ) : null}
      <AppText weight="strong">{text}</AppText>
      {children}
      <View className="flex-row flex-wrap gap-x-1.5">
        {options.map(({ label, answer, isChosen }) => (
          <Chip key={label} label={label} isSelected={isChosen} onPress={() => onAnswer(answer)} />
        ))}
      </View>
    </View>
  );
}
