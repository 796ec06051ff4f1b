import { Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import type { DateOrder } from '../../../api/types';
import { SectionCard } from '../../../components/SectionCard';
import classes from './DateOrderQuestion.module.css';
import { DATE_ORDER_LABELS, DATE_ORDERS, readDayAndMonth } from './dateOrders';

interface DateOrderQuestionProps {
  /** A date from the file. */
  example: string;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ example, onAnswer }: DateOrderQuestionProps): ReactNode {
  return (
    <SectionCard
      title={`Which date is ${example}?`}
      description="Your file doesn’t show whether the day or the month comes first. Your answer applies to every expiry date in it."
    >
      <div className={classes.options}>
        {DATE_ORDERS.map((dateOrder) => {
          const date = readDayAndMonth(example, dateOrder);
          return (
            <UnstyledButton
              key={dateOrder}
              className={classes.option}
              onClick={() => onAnswer(dateOrder)}
            >
              <span aria-hidden className={classes.calendar}>
                <span>{date?.month.slice(0, 3) ?? '–'}</span>
                {date?.day ?? '?'}
              </span>
              <span className={classes.labels}>
                <Text span size="md" fw={600}>
                  {date ? `${date.month} ${date.day}` : 'Not a date'}
                </Text>
                <Text span c="dimmed">
                  {DATE_ORDER_LABELS[dateOrder]}
                  {!date && ', and skip rows like this'}
                </Text>
              </span>
              <IoChevronForward />
            </UnstyledButton>
          );
        })}
      </div>
    </SectionCard>
  );
}
