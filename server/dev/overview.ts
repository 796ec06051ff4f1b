import {
  SAMPLE_STATUSES,
  sampleAuthorizations,
  sampleCompanies,
  samplePassword,
} from './sample-data/files.ts';

function printSection(title: string, rows: Record<string, string | undefined>): void {
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(16)}${value}`);
  console.log(['', title, ...lines].join('\n'));
}

export function printOverview(addresses: Record<string, string>): void {
  const sampleIds = SAMPLE_STATUSES.map(
    (status) =>
      [status, sampleAuthorizations.find((sample) => sample.status === status)?.public_id] as const,
  );

  printSection('Sentby is running. Ctrl-C stops it.', addresses);
  printSection('Sample IDs', Object.fromEntries(sampleIds));
  printSection('Test logins', {
    Representative: sampleAuthorizations[0]?.rep_email,
    'Company admin': sampleCompanies[0]?.admin_emails[0],
    Password: samplePassword,
  });
}
