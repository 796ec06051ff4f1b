import type { ReactNode } from 'react';
import { IoCheckmarkCircleOutline, IoPersonAddOutline } from 'react-icons/io5';
import { SectionCard } from '../../../components/SectionCard';
import { formatNumber } from '../../../lib/counts';
import { getOpenQuestion } from '../reading/questions';
import type { ComparisonProps } from '../types';
import type { ReviewState } from '../useReview';
import { Changes } from './Changes';
import classes from './ComparisonCard.module.css';
import { hasDifferences } from './differences';
import { Leavers } from './Leavers';

const TITLE = 'Compared with today';

function describeNewPeople(count: number): string {
  if (count === 0) return 'Nobody new';
  return count === 1 ? '1 new person' : `${formatNumber(count)} new people`;
}

export function ComparisonCard({ review, isUpdating, updateReview }: ReviewState): ReactNode {
  // A misread file would suggest wrong changes and leavers.
  if (getOpenQuestion(review)) {
    return (
      <SectionCard
        title={TITLE}
        description="Answer the questions first. Then you’ll see who is new, who changed and who left."
      />
    );
  }
  const { comparison } = review;
  const props: ComparisonProps = {
    comparison,
    isUpdating,
    onAuthorizationsChange: () => updateReview(),
  };
  return (
    <SectionCard title={TITLE}>
      <div className={classes.lines}>
        <div className={classes.line}>
          <IoPersonAddOutline size={20} />
          {describeNewPeople(comparison.new_count)}
        </div>
        {!hasDifferences(review) && (
          <div className={`${classes.group} ${classes.line}`}>
            <IoCheckmarkCircleOutline size={20} />
            No changes, and nobody to revoke
          </div>
        )}
        <Changes {...props} />
        <Leavers {...props} />
      </div>
    </SectionCard>
  );
}
