import { useDidUpdate } from '@mantine/hooks';
import { useRef, type ReactNode } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { Page } from '../../components/Page';
import classes from './ImportLayout.module.css';

const STEP_LABELS = ['Upload', 'Review', 'Done'];
const STEP_INDEXES = { upload: 0, checking: 1, review: 1, summary: 2 };

interface ImportLayoutProps {
  stage: keyof typeof STEP_INDEXES;
  children: ReactNode;
}

export function ImportLayout({ stage, children }: ImportLayoutProps): ReactNode {
  const stepsRef = useRef<HTMLOListElement>(null);
  const stepIndex = STEP_INDEXES[stage];

  // A new stage removes the control that had the focus.
  useDidUpdate(() => {
    stepsRef.current?.focus();
    window.scrollTo(0, 0);
  }, [stage]);

  return (
    <Page
      title="Import a staff list"
      subtitle="Authorize a whole team from one file"
      width="medium"
      actions={
        <ol ref={stepsRef} tabIndex={-1} aria-label="Steps" className={classes.steps}>
          {STEP_LABELS.map((label, index) => (
            <li key={label} aria-current={index === stepIndex ? 'step' : undefined}>
              <span aria-hidden className={classes.marker}>
                {index < stepIndex ? <IoCheckmark size={16} /> : index + 1}
              </span>
              {label}
            </li>
          ))}
        </ol>
      }
    >
      {children}
    </Page>
  );
}
