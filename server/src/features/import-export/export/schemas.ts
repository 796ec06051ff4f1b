import type { z } from 'zod';
import { timeZoneField } from '../../../lib/fields.ts';
import { filterSchema } from '../../authorizations/schemas.ts';

export const exportQuerySchema = filterSchema.extend({ time_zone: timeZoneField.default('UTC') });

export type ExportQuery = z.output<typeof exportQuerySchema>;
