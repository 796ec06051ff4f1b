export const STATUS_LABELS = {
  active: 'Active',
  pending: 'Pending',
  revoked: 'Revoked',
  rejected: 'Rejected',
  expired: 'Expired',
};

export const RESULT_LABELS = {
  authorizedBy: 'Authorized by',
  companyNotConfirmed: 'Company not confirmed',
  domainConfirmed: 'confirmed',
  domainNotConfirmed: 'not confirmed',
  noWebsite: 'No website given',
  noExpiry: 'No end date',
};

export const RESULT_ADVICE = {
  withPhoto: "Compare this photo with their face. If it's not them, don't let them in.",
  withoutPhoto: "There's no photo. Ask for photo ID and compare the name.",
  photoFailed: "The photo didn't load. Try again, or ask for photo ID.",
  companyNotConfirmed:
    'Anyone could have registered this company name. Call them on a number you already have.',
  pending: "They haven't accepted this authorization. Ask them to, then check again.",
  notAuthorized: "Don't let them in or pay. Call the company on a number you already have.",
};
