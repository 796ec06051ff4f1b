/** `action` completes a sentence that starts with the company's name. */
export const PHOTO_STATUS_CONTENTS = {
  pending_review: {
    icon: 'time-outline',
    tone: 'warning',
    label: 'New photo awaiting approval',
    action: 'is still to approve your new photo',
  },
  declined: {
    icon: 'close-circle-outline',
    tone: 'danger',
    label: 'Latest photo declined',
    action: 'declined your photo',
  },
} as const;
