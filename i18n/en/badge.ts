export const badge = {
  greeting: 'Hi, {{name}}',
  cardNumber: 'Card {{cardNumber}}',
  open: 'Open',
  active: 'Active',
  worksOffline: 'Works offline',
  disabled: 'Disabled',
  tapHint: 'Tap Open to go in',
  sendingHint: 'Keep your phone near the reader',
  searchTitle: 'No reader nearby yet',
  searchHint: 'Walk up to the entrance',
  readers: {
    title: 'Readers nearby',
    searching: 'Looking for readers…',
    searchingHint: 'They appear here as you get close',
    nearest: 'Nearest',
    unregistered: 'Not at your centre',
    outOfRange: 'Too far away',
    rssi: '−{{magnitude}} dBm',
    signalLevel: 'Signal {{level}} of {{maxLevel}}',
  },
  availability: {
    activationPending: {
      title: 'Waiting for your centre',
      message: 'Tell the front desk the code below to activate this phone.',
    },
    memberSuspended: {
      title: 'Your membership is suspended',
      message: 'Talk to the front desk. Your badge works again as soon as they reinstate you.',
    },
    deviceDisabled: {
      title: 'This phone is disabled',
      message: 'It no longer opens the door. Get a new code below.',
    },
  },
  bluetooth: {
    requestPermission: 'Continue',
    openSettings: 'Open settings',
    permissionUndetermined: {
      title: 'Open the door with your phone',
      message:
        'Varco uses Bluetooth to find the readers at your centre. Your phone will ask for your permission.',
    },
    permissionDenied: {
      title: 'Allow Bluetooth',
      message: 'Varco uses Bluetooth to find the readers at your centre and open the door.',
    },
    poweredOff: {
      title: 'Turn on Bluetooth',
      message: 'Varco needs it to reach the readers. Your badge is ready as soon as it’s on.',
    },
    locationDisabled: {
      title: 'Turn on location',
      message:
        'This version of Android finds Bluetooth readers only while location is on. Varco never reads your position.',
    },
    unsupported: {
      title: 'Bluetooth isn’t available',
      message: 'This phone can’t reach the readers. Ask the front desk to let you in.',
    },
    permissionGroupHint: {
      nearbyDevices: 'Android calls this permission “Nearby devices”.',
      location:
        'On this version of Android it is the “Location” permission. Varco never reads your position.',
    },
  },
  result: {
    granted: 'Opened',
    denied: 'Denied',
    noReader: 'No reader',
    noReaderHint: 'Move closer to the entrance and try again.',
    failed: 'No answer from {{reader}}',
    presenceUnsaved: 'This visit couldn’t be saved on your phone.',
    denialReason: {
      unknownDevice:
        'The reader doesn’t recognise this phone. If it was just activated, try again in a moment; otherwise ask at the front desk.',
      invalidSignature: 'The reader couldn’t verify this phone. Ask at the front desk.',
      clockSkew:
        'Your phone’s clock doesn’t match the reader’s. Set date and time to automatic, then try again.',
      nonceReused: 'The reader had already seen this request. Tap Open again.',
      unspecified: 'The reader didn’t let you in. Ask at the front desk.',
    },
    failure: {
      connectionFailed: 'The connection failed. Move closer and try again.',
      timeout: 'The reader took too long. If the door is still closed, try again.',
      invalidReply: 'Its reply couldn’t be read. Try again, or ask at the front desk.',
    },
  },
};
