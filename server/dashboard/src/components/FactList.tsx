import type { ReactNode } from 'react';
import classes from './FactList.module.css';

/** Label and value rows. A row whose value is null is omitted. */
export function FactList({ facts }: { facts: Record<string, string | null> }): ReactNode {
  return (
    <dl className={classes.list}>
      {Object.entries(facts)
        .filter(([, value]) => value !== null)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>
              <bdi>{value}</bdi>
            </dd>
          </div>
        ))}
    </dl>
  );
}
