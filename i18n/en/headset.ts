export const headset = {
  sectionTitle: 'Hands-free',
  voice: { title: 'Voice activation' },
  microphoneDenied: {
    message: 'Varco can’t hear you. Allow the microphone to use voice commands.',
    openSettings: 'Settings',
  },
  trigger: {
    title: 'Headset trigger',
    introduction:
      'Start a voice command without touching your phone. The door opens only when you say so, and Varco speaks the result.',
    off: { title: 'Off', description: 'Only the buttons on Badge.' },
    button: {
      title: 'Headset button',
      description: 'Press play/pause, then speak. Pauses your music while active.',
    },
    assistant: {
      title: 'Phone assistant',
      description: 'Ask your assistant to open Varco, then speak.',
    },
  },
  instructions: {
    button: {
      title: 'How it works',
      first: 'Open Badge as you arrive, then put your phone away.',
      second: 'At the door, press play/pause and say “open the door”.',
      third: 'The button goes back to your music once you’re in, or after {{minutes}} minutes.',
    },
    ios: {
      title: 'Set up Siri',
      first: 'In the Shortcuts app, create a shortcut with the action “Open URLs”.',
      second: 'Enter the link below and name the shortcut “Gym door”.',
      third: 'Say “Siri, gym door”. When Varco opens, say “open the door”.',
    },
    android: {
      title: 'Set up your assistant',
      first: 'In your assistant or routines app, create a routine called “Gym door”.',
      second: 'Add an action that opens the link below.',
      third: 'Ask for “gym door”. When Varco opens, say “open the door”.',
    },
    linkHint: 'Touch and hold the link to copy it.',
    unlockHint: 'Your phone may ask you to unlock it before Varco opens.',
  },
  status: {
    active: 'Headset button on',
    activeHint: 'Until {{time}}, or until you’re in',
    inactive: 'Headset button off',
    inactiveHint: 'Starting it pauses your music',
    stop: 'Stop',
    stopLabel: 'Stop the headset button',
    start: 'Start',
    startLabel: 'Start the headset button',
    failed: 'Headset button unavailable',
    failedHint: 'A call or another app may be using the audio.',
    lockScreenHint: 'Press pause, then say “open the door”',
  },
  entryUnavailable: 'Varco can’t open the door right now. Check your phone.',
  link: {
    disabled: 'Phone assistant is off',
    disabledHint: 'Choose it in Profile, under Headset trigger.',
  },
};
