import sampleAccounts from '@/dev/sample-data/accounts.json';

// Every test of a run shares the sample data, so a test that changes data uses the factories.

const { password } = sampleAccounts;

export const SAMPLE_ADMIN = { email: 'ops@northgate.example', password };
export const SAMPLE_REPRESENTATIVE = { email: 'maya@northgate.example', password };

export const SAMPLE_IDS = {
  active: 'AU-7K4M-Q9TX',
  activeWithoutPhoto: 'AU-T6BN-K2WP',
  activeWithUnverifiedDomain: 'AU-M8EC-4TGV',
  pending: 'AU-R2WD-8HNC',
  revoked: 'AU-5PLV-3ZJB',
  rejected: 'AU-WB7F-6SAM',
  expired: 'AU-4DJK-YT59',
};
