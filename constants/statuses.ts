/** A status is always shown as label, icon and colour together. */
export const statusAppearances = {
  active: { label: 'Active', icon: 'checkmark-circle', tone: 'success' },
  pending: { label: 'Pending', icon: 'time', tone: 'warning' },
  revoked: { label: 'Revoked', icon: 'ban', tone: 'danger' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'danger' },
  expired: { label: 'Expired', icon: 'calendar', tone: 'danger' },
} as const;
