export const voice = {
  button: 'Voice command',
  sheetTitle: 'Listening',
  listening: 'Listening…',
  transcript: '“{{transcript}}…”',
  badgeHint: 'Tap, or say “{{openDoor}}”',
  commandHint: 'Say “{{openDoor}}” or “{{clockIn}}”',
  unrecognized: 'Command not recognised',
  silence: 'Didn’t hear anything',
  activation: {
    title: 'Turn on voice activation?',
    message:
      'Tap the microphone and say “{{openDoor}}” or “{{clockIn}}”. Varco listens only when you ask and keeps no audio. Your phone may send what you say to its speech service.',
    confirm: 'Turn on',
    decline: 'Not now',
  },
  failure: {
    permissionDenied: {
      title: 'Voice needs your permission',
      message: 'Allow it for Varco in your phone’s settings, or tap Open.',
    },
    network: {
      title: 'Voice needs a connection',
      message: 'Tap Open instead. It works offline.',
    },
    unavailable: {
      title: 'Voice isn’t available',
      message: 'Check that dictation or voice input is on in your phone’s settings, or tap Open.',
    },
    languageUnsupported: {
      title: 'Voice isn’t set up for your language',
      message: 'Add it to dictation or voice input in your phone’s settings, or tap Open.',
    },
    interrupted: {
      title: 'Listening was interrupted',
      message: 'Another app may be using the microphone. Try again, or tap Open.',
    },
  },
};
