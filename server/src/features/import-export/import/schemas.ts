import { z } from 'zod';
import { fieldErrorsSchema } from '../../../lib/errors.ts';
import { timeZoneField, uploadSchema } from '../../../lib/fields.ts';
import { commonAuthorizationSchema } from '../../authorizations/schemas.ts';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;

/** A text field whose value is the result of `parseText`, and invalid when that throws. */
function createParsedField<Value>(parseText: (text: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch {
      context.addIssue('invalid');
      return z.NEVER;
    }
  });
}

const jsonField = createParsedField(JSON.parse);
const booleanField = z.stringbool().meta({ type: 'boolean' });
const encodingField = createParsedField((label) => new TextDecoder(label).encoding);
const rowNumbersField = z
  .string()
  .transform((text) => text.match(/[^\s,[\]]+/g)?.map(Number) ?? [])
  .pipe(z.array(z.int().positive()).max(MAX_ROW_COUNT))
  .transform((rowNumbers) => new Set(rowNumbers));

const dateOrderField = z.enum(['day_first', 'month_first', 'year_first']).meta({ id: 'DateOrder' });
const staffFieldSchema = z
  .enum(['name', 'email', 'role', 'expiry', 'status', 'leaving_date'])
  .meta({ id: 'StaffField' });
const columnIndexesSchema = z.array(z.int().nonnegative());

/** Unlike `z.record`, an object has required properties in the generated client types. */
function createFieldsSchema<Value extends z.ZodType>(
  value: Value,
): z.ZodObject<Record<StaffField, Value>> {
  return z.object({
    name: value,
    email: value,
    role: value,
    expiry: value,
    status: value,
    leaving_date: value,
  });
}

const statusMeaningSchema = z.object({
  column: z.int(),
  value: z.string(),
  meaning: z.enum(['current', 'left', 'unknown']),
});

export const importSchema = uploadSchema
  .extend({
    time_zone: timeZoneField,
    dry_run: booleanField,
    allow_incomplete: booleanField.optional().meta({
      type: 'boolean',
      description:
        'For a dry run: returns a result instead of missing_columns or ambiguous_date_order.',
    }),
    encoding: encodingField
      .optional()
      .meta({ type: 'string', description: 'A WHATWG encoding label.', example: 'windows-1250' }),
    column_mapping: jsonField
      .pipe(createFieldsSchema(columnIndexesSchema.max(10).optional()).strict())
      .optional()
      .meta({
        type: 'string',
        description: 'JSON: zero-based column indexes by StaffField. An absent field is guessed.',
        example: '{"name":[1,0],"expiry":[]}',
      }),
    default_role: z
      .string()
      .max(200)
      .optional()
      .meta({ description: 'The role of each row that has none.' }),
    date_order: dateOrderField.optional(),
    status_meanings: jsonField.pipe(z.array(statusMeaningSchema)).optional().meta({
      type: 'string',
      description: 'JSON: the meanings that replace those in status_values.',
      example: '[{"column":3,"value":"Ausgeschieden","meaning":"left"}]',
    }),
    include_revoked: booleanField.optional(),
    included_row_numbers: rowNumbersField.optional().meta({
      type: 'string',
      description: 'The rows whose exclusion_reason is ignored, such as those of rehired people.',
      example: '4,7',
    }),
    row_numbers: rowNumbersField.optional().meta({
      type: 'string',
      description: 'Issues only these of the valid rows.',
      example: '2,3,5',
    }),
  })
  .refine((input) => input.dry_run || !input.allow_incomplete, { path: ['allow_incomplete'] });

const importRowSchema = z
  .object({
    row_number: z.int().meta({ description: 'As a spreadsheet numbers the row.' }),
    rep_name: z.string(),
    rep_email: z.string(),
    role: z.string(),
    expires_at: z.date().nullable(),
    expiry_text: z.string().meta({ description: 'The expiry as the file spells it.' }),
    leaving_date_text: z.string(),
    extra_cells: z.array(z.string()).meta({ description: 'The values after the last heading.' }),
    row_status: z.enum([
      'valid',
      'issued',
      'duplicate',
      'previously_revoked',
      'inactive_employee',
      'authorization_limit',
      'invalid',
    ]),
    exclusion_reason: z
      .enum(['left_status', 'unknown_status', 'past_leaving_date', 'revoked'])
      .optional()
      .meta({ description: 'Why the row is skipped unless it is included.' }),
    field_errors: fieldErrorsSchema,
    duplicate_of_row: z.int().optional().meta({ description: 'The earlier row that it repeats.' }),
  })
  .meta({ id: 'ImportRow' });

const fieldSummarySchema = z
  .object({
    columns: columnIndexesSchema,
    fallback_columns: columnIndexesSchema.meta({ description: 'Read where columns are empty.' }),
    first_values: z.array(z.string()),
  })
  .meta({ id: 'FieldSummary' });

const spellingSchema = z.object({ encoding: z.string(), text: z.string() });

const dateEvidenceSchema = z.object({
  is_conclusive: z.boolean().meta({ description: 'False when a person should confirm the order.' }),
  deciding_row: z
    .object({ row_number: z.int(), text: z.string() })
    .nullable()
    .meta({ description: 'The only date that distinguishes day first from month first.' }),
  example: z.object({
    text: z.string(),
    day_first: z.iso.date().nullable(),
    month_first: z.iso.date().nullable(),
    year_first: z.iso.date().nullable(),
  }),
});

const statusValueSchema = statusMeaningSchema
  .extend({ row_count: z.int() })
  .meta({ id: 'StatusValue' });

const comparedAuthorizationSchema = commonAuthorizationSchema
  .pick({
    id: true,
    effective_status: true,
    rep_name: true,
    rep_email: true,
    role: true,
    expires_at: true,
  })
  .meta({ id: 'ComparedAuthorization' });

const changeSchema = z
  .object({
    row_number: z.int(),
    authorization: comparedAuthorizationSchema,
    new_values: commonAuthorizationSchema
      .pick({ rep_name: true, role: true, expires_at: true })
      .partial(),
  })
  .meta({ id: 'ImportChange' });

const comparisonSchema = z
  .object({
    new_count: z.int().meta({ description: 'People with a valid row and no authorization.' }),
    changed: z.array(changeSchema),
    left: z.array(comparedAuthorizationSchema),
    missing: z.array(comparedAuthorizationSchema),
    missing_count: z.int().meta({ description: 'Can exceed the length of missing.' }),
  })
  .meta({ id: 'ImportComparison', description: 'With the pending and active authorizations.' });

export const importResultSchema = z
  .object({
    rows: z.array(importRowSchema),
    columns: z.array(z.object({ index: z.int(), heading: z.string() })),
    fields: createFieldsSchema(fieldSummarySchema),
    missing_fields: z.array(staffFieldSchema),
    has_expiry_column: z.boolean(),
    ignored_columns: z.array(z.string()),
    encoding: z.string().meta({ description: 'The requested or assumed encoding.' }),
    spellings: z
      .array(spellingSchema)
      .meta({ description: 'A name in each possible encoding. Empty for Unicode or ASCII.' }),
    date_order: dateOrderField,
    date_evidence: dateEvidenceSchema
      .nullable()
      .meta({ description: 'Null when the result does not depend on date_order.' }),
    status_values: z.array(statusValueSchema),
    comparison: comparisonSchema,
    daily_email_limit: z.object({ limit: z.int(), remaining: z.int() }),
  })
  .meta({ id: 'ImportResult' });

export type Change = z.output<typeof changeSchema>;
export type ComparedAuthorization = z.output<typeof comparedAuthorizationSchema>;
export type Comparison = z.output<typeof comparisonSchema>;
export type DateEvidence = z.output<typeof dateEvidenceSchema>;
export type DateOrder = z.output<typeof dateOrderField>;
export type FieldSummary = z.output<typeof fieldSummarySchema>;
export type ImportInput = z.output<typeof importSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
export type ImportRow = z.output<typeof importRowSchema>;
export type Spelling = z.output<typeof spellingSchema>;
export type StaffField = z.output<typeof staffFieldSchema>;
export type StatusMeaning = z.output<typeof statusMeaningSchema>;
export type StatusValue = z.output<typeof statusValueSchema>;
