export const SYNC_FAILURE_CONTENTS = {
  offline: {
    icon: 'cloud-offline-outline',
    label: 'Offline',
    notice: 'You’re offline.',
    title: 'You’re offline',
    advice: 'Connect once to load your authorizations. After that, your cards work without signal.',
  },
  error: {
    icon: 'alert-circle-outline',
    label: 'Not updated',
    notice: 'This couldn’t be updated just now. Pull down to try again.',
    title: 'Couldn’t load your authorizations',
    advice: 'Something went wrong on our side. Try again in a moment.',
  },
} as const;
