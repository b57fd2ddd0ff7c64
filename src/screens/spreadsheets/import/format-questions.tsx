import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Card, ListCard } from '../../../components/layout/card';
import { RadioRow } from '../../../components/layout/list-row';
import type { DetectedFormats, ValueFormats } from '../../../domain/csv/mapping/value-formats';
import { parseDate, type DateOrder } from '../../../domain/csv/values/dates';
import { parsePrice } from '../../../domain/csv/values/numbers';
import { formatDate } from '../../../domain/dates/format-date';
import type { DecimalSeparator } from '../../../domain/items/price-input';

interface Choice<Value> {
  value: Value;
  label: string;
  description: string;
}

function createDateChoice(text: string, value: DateOrder): Choice<DateOrder> {
  const parsedDate = parseDate(text, value);
  return {
    value,
    label: parsedDate ? formatDate(parsedDate.date, 'MMMM d, yyyy') : text,
    description: value === 'dayFirst' ? 'Day first, for every date' : 'Month first, for every date',
  };
}

function createPriceChoice(text: string, value: DecimalSeparator): Choice<DecimalSeparator> {
  const price = parsePrice(text, value) ?? 0;
  return {
    value,
    // A formatted amount would repeat the ambiguous separator.
    label: Number.isInteger(price) ? String(price) : price.toFixed(2),
    description: value === '.' ? 'Decimals follow a point' : 'Decimals follow a comma',
  };
}

interface FormatQuestionsProps {
  formats: DetectedFormats;
  answers: ValueFormats;
  onAnswer: (answer: Partial<ValueFormats>) => void;
}

/** Asks how to read the dates and prices that the file itself leaves ambiguous. */
export function FormatQuestions({ formats, answers, onAnswer }: FormatQuestionsProps): ReactNode {
  const { ambiguousDate, ambiguousPrice } = formats;
  return (
    <>
      {ambiguousDate !== null && (
        <QuestionCard
          question={`Which date is ${ambiguousDate}?`}
          choices={[
            createDateChoice(ambiguousDate, 'monthFirst'),
            createDateChoice(ambiguousDate, 'dayFirst'),
          ]}
          selectedValue={answers.dateOrder}
          onSelect={(dateOrder) => onAnswer({ dateOrder })}
        />
      )}
      {ambiguousPrice !== null && (
        <QuestionCard
          question={`How much is ${ambiguousPrice}?`}
          choices={[createPriceChoice(ambiguousPrice, '.'), createPriceChoice(ambiguousPrice, ',')]}
          selectedValue={answers.decimalSeparator}
          onSelect={(decimalSeparator) => onAnswer({ decimalSeparator })}
        />
      )}
    </>
  );
}

interface QuestionCardProps<Value> {
  question: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

function QuestionCard<Value extends string>({
  question,
  choices,
  selectedValue,
  onSelect,
}: QuestionCardProps<Value>): ReactNode {
  return (
    <Card tone="accent">
      <AppText role="heading" variant="heading">
        {question}
      </AppText>
      <View role="radiogroup" aria-label={question}>
        <ListCard>
          {choices.map(({ value, ...text }) => (
            <RadioRow
              key={value}
              {...text}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          ))}
        </ListCard>
      </View>
    </Card>
  );
}
