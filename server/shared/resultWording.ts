export const STATUS_LABELS = {
  active: 'Active',
  pending: 'Pending',
  revoked: 'Revoked',
  rejected: 'Rejected',
  expired: 'Expired',
};

export const RESULT_LABELS = {
  authorizedBy: 'Authorized by',
  domainConfirmed: 'confirmed',
  domainNotConfirmed: 'not confirmed',
  noWebsite: 'No website given',
  noExpiry: 'No end date',
};

export const RESULT_ADVICE = {
  withPhoto: 'Check that this photo matches the person in front of you.',
  withoutPhoto: "There's no photo. Ask for photo ID and compare the name.",
  companyNotConfirmed:
    "Sentby hasn't confirmed who runs this company. Call them on a number you already have.",
  pending: "They haven't accepted this authorization. Ask them to, then check again.",
  notAuthorized: "Don't let them in or pay. Call the company on a number you already have.",
};
