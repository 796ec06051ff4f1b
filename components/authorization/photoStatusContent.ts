/** `action` completes a sentence that starts with the company's name. */
export const PHOTO_STATUS_CONTENTS = {
  pending_review: {
    icon: 'time-outline',
    tone: 'warning',
    label: 'Still to approve your photo',
    action: 'is still to approve your new photo',
  },
  declined: {
    icon: 'close-circle-outline',
    tone: 'danger',
    label: 'Declined your photo',
    action: 'declined your photo',
  },
} as const;
