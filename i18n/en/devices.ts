export const devices = {
  currentTitle: 'This phone',
  otherTitle: 'Your other phone',
  previousTitle: 'Previous phone',
  disabled: 'Phone disabled',
  disable: {
    current: {
      label: 'Report lost phone',
      title: 'Disable this phone?',
      message:
        'The phone you’re holding will no longer open the door. To use it again, you’ll need a new code and a stop at the front desk.',
      nextStep: 'Get a new code to use it again.',
    },
    other: {
      label: 'Disable {{device}}',
      title: 'Disable {{device}}?',
      message: 'Nobody will be able to open the door with that phone. This can’t be undone.',
      nextStep: 'If it’s lost, reset your password too.',
    },
    confirm: 'Disable phone',
  },
  passwordReset: {
    label: 'Reset password',
    hint: 'Lost that phone? A new password signs it out.',
    title: 'Reset your password?',
    message:
      'We’ll send a link to {{email}}. A new password signs out all your phones, so you’ll sign in again on this one.',
    confirm: 'Send link',
    sentTitle: 'Check your inbox',
    sentMessage: 'We’ve sent a link to {{email}}.',
  },
};
