export const STATUS_PRESENTATION = {
  PENDING: { label: 'Pending', tone: 'info', icon: 'time-outline', pinColor: 'pinPending' },
  PENDING_VERIFY: { label: 'To verify', tone: 'tertiary', icon: 'help', pinColor: 'pinToVerify' },
  DONE: { label: 'Done', tone: 'success', icon: 'checkmark', pinColor: 'pinDone' },
  FAILED: { label: 'Failed', tone: 'error', icon: 'close', pinColor: 'pinFailed' },
};

export const TYPE_PRESENTATION = {
  DELIVERY: {
    label: 'Delivery',
    pluralLabel: 'Deliveries',
    tone: 'warning',
    icon: 'paper-plane-outline',
  },
  FORWARD_PICKUP: { label: 'Pickup', pluralLabel: 'Pickups', tone: 'info', icon: 'cube-outline' },
  REVERSE_PICKUP: {
    label: 'Reverse pickup',
    pluralLabel: 'Reverse pickups',
    tone: 'tertiary',
    icon: 'return-up-back-outline',
  },
};

export const RELATION_LABELS = {
  SELF: 'Self',
  FAMILY: 'Family',
  SECURITY: 'Security',
  COLLEAGUE: 'Colleague',
  OTHER: 'Other',
};

export const MEDIA_PRESENTATION = {
  SIGNATURE: { label: 'Signature', icon: 'create-outline' },
  POD: { label: 'POD', icon: 'document-text-outline' },
  FAIL_PHOTO: { label: 'Photo', icon: 'image-outline' },
};
