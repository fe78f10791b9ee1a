export const account = {
  fields: {
    name: 'Full name',
    namePlaceholder: 'As on your customer card',
    email: 'E-mail',
    emailPlaceholder: 'you@example.com',
    password: 'Password',
    passwordHint: 'At least {{limit}} characters',
    birthDate: 'Date of birth',
    day: { label: 'Day of birth', placeholder: 'Day' },
    month: { label: 'Month of birth', placeholder: 'Month' },
    year: { label: 'Year of birth', placeholder: 'Year' },
    centre: 'Centre',
    centrePlaceholder: 'Choose your centre',
    noCentres: 'No centres are listed yet. Ask your front desk, then try again.',
  },
  signIn: {
    title: 'Your phone is\nyour badge.',
    message: 'Open the door, book lessons and follow your progress with Varco.',
    forgotPassword: 'Forgot password?',
    submit: 'Sign in',
    register: 'Register',
  },
  passwordReset: {
    title: 'Reset password',
    message:
      'Enter the e-mail you sign in with, and we’ll send you a link to choose a new password.',
    submit: 'Send reset link',
    sentTitle: 'Check your inbox',
    sentMessage:
      'If there’s an account for {{email}}, a reset link is on its way. Look in your spam folder too.',
    backToSignIn: 'Back to sign in',
    changeEmail: 'Change e-mail or resend',
  },
  register: {
    title: 'Register',
    message: 'Your centre uses these details to find your customer card.',
    submit: 'Create account',
  },
  resume: {
    title: 'Almost there',
    message: 'Add the details that your centre needs to find your customer card.',
    submit: 'Finish registration',
  },
  accountCreated: 'Account created',
  pending: {
    status: 'Waiting for your centre',
    title: 'One stop at the\nfront desk',
    message: '{{centreName}} needs to link this registration to your customer card.',
    deskStep: 'Tell the front desk your code',
    deskStepHint: 'This screen updates by itself',
    doorStep: 'Open the door with your phone',
  },
  offline: 'You’re offline. This screen will update when you reconnect.',
  rejected: {
    status: 'Not approved',
    title: 'Your registration wasn’t approved',
    message: '{{centreName}} didn’t link this registration to a customer card.',
    deskStep: 'Think it’s a mistake?',
    deskStepHint: 'The front desk can reopen your registration. You don’t need a new account.',
  },
  registrationCode: {
    title: 'Your registration code',
    spokenLabel: 'Your registration code: {{characters}}',
  },
  deviceSetup: {
    title: 'This phone needs a code',
    message:
      'Get a code and tell it to the front desk to activate this phone. It replaces any code shown on another phone.',
    submit: 'Get a new code',
  },
  passwordPrompt: {
    title: 'Confirm it’s you',
    message: 'Enter the password for {{email}} to continue.',
    submit: 'Continue',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Nothing is lost. You’ll need your password to sign in again.',
    pendingMessage_one:
      '{{count}} entry hasn’t synced yet. It stays on this phone and syncs when you next sign in here.',
    pendingMessage_other:
      '{{count}} entries haven’t synced yet. They stay on this phone and sync when you next sign in here.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: {
      member:
        'Your phone stops opening the door and your bookings are cancelled. Your profile, programme, diary, measurements and visits are erased for good, so export your data first if you want a copy.\n\nThis doesn’t end your contract with the centre.',
      applicant:
        'Your account and your registration are erased for good. You can register again at any time.',
      unregistered: 'Your account is erased for good. You can register again at any time.',
    },
    done: 'Account deleted',
  },
};
