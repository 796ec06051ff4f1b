import { useState } from 'react';
import type { BulkTarget } from '../bulk/bulkService';

export interface Selection {
  /** Each row as it was when it was selected, in that order. */
  targets: BulkTarget[];
  isSelected: (target: BulkTarget) => boolean;
  addTargets: (targets: BulkTarget[]) => void;
  removeTargets: (targets: BulkTarget[]) => void;
}

/** Independent of the table's filters and page. */
export function useSelection(): Selection {
  const [targetsById, setTargetsById] = useState(new Map<string, BulkTarget>());

  function addTargets(targets: BulkTarget[]): void {
    setTargetsById((current) => {
      const next = new Map(current);
      for (const target of targets) next.set(target.id, target);
      return next;
    });
  }

  function removeTargets(targets: BulkTarget[]): void {
    setTargetsById((current) => {
      const next = new Map(current);
      for (const { id } of targets) next.delete(id);
      return next;
    });
  }

  return {
    targets: [...targetsById.values()],
    isSelected: ({ id }) => targetsById.has(id),
    addTargets,
    removeTargets,
  };
}
