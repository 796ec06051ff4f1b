import type { components } from '../../api/schema';
import type { DateOrder, ImportResult } from '../../api/types';

type Schemas = components['schemas'];

export type ComparedAuthorization = Schemas['ComparedAuthorization'];
export type ImportChange = Schemas['ImportChange'];
export type StaffField = Schemas['StaffField'];
export type StatusValue = Schemas['StatusValue'];

/** A workbook's sheet, or the whole of a text file. */
export interface Sheet {
  name: string;
  csv: File;
}

/** What the admin has chosen. The server guesses whatever is absent. */
export interface ImportSettings {
  encoding?: string;
  columnMapping?: Partial<Record<StaffField, number[]>>;
  defaultRole?: string;
  dateOrder?: DateOrder;
  statusMeanings?: StatusValue[];
  includedRowNumbers?: number[];
}

export interface ReviewRequest {
  fileName: string;
  sheets: Sheet[];
  sheet: Sheet;
  settings: ImportSettings;
}

export type Review = ReviewRequest & ImportResult;

export interface SettingsProps {
  review: Review;
  /** Newer than `review.settings` while a change is being checked. */
  settings: ImportSettings;
  onChange: (changes: ImportSettings) => void;
}

export interface ComparisonProps {
  comparison: Schemas['ImportComparison'];
  /** `comparison` is about to be replaced. */
  isUpdating: boolean;
  onAuthorizationsChange: () => void;
}
