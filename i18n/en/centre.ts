export const centre = {
  managementTitle: 'Manage',
  accountTitle: 'Account',
  presences: {
    title: 'Today’s entries',
    live: 'Live',
    emptyTitle: 'No entries yet today',
    emptyMessage: 'Members appear here as they come in.',
    methods: { tap: 'Tap', voice: 'Voice', headset: 'Headset' },
  },
  settings: {
    title: 'Centre settings',
    summary: 'Name, time zone and bookings',
    name: 'Centre name',
    bookingTitle: 'Lesson bookings',
    openDays: 'Booking opens',
    openDaysUnit: 'days before',
    cancelHours: 'Members can cancel until',
    cancelHoursUnit: 'hours before',
    bookingHint:
      'Changes also apply to lessons already on the timetable. Existing bookings are kept.',
    saved: 'Settings saved',
  },
  timezone: {
    label: 'Time zone',
    search: 'Search by city',
    selected: 'Selected',
    emptyTitle: 'No time zone found',
    emptyMessage: 'Try your capital or largest city by its English name, such as Rome.',
    changeWarning:
      'Lessons and visits will show in the new time zone, so their times may shift. Check the timetable after saving.',
  },
  readers: {
    title: 'Readers',
    detailTitle: 'Reader',
    count_one: '{{count}} reader',
    count_other: '{{count}} readers',
    warningCount_one: '{{count}} needs attention',
    warningCount_other: '{{count}} need attention',
    addFirst: 'Add your first reader',
    add: 'Add reader',
    actions: 'Reader actions',
    emptyTitle: 'No readers yet',
    emptyMessage: 'Add each door, turnstile or clock that members will use with their phone.',
    lastPoll: 'List fetched: {{time}}',
    kinds: { door: 'Door', turnstile: 'Turnstile', clock: 'Clock' },
  },
  health: {
    noToken: {
      label: 'No token',
      message: 'This reader needs a token to fetch the list of who may come in.',
    },
    neverPolled: {
      label: 'Not connected yet',
      message:
        'This reader hasn’t fetched the list with its token yet. Enter the token and the address in the reader.',
    },
    stale: {
      label: 'List out of date',
      message:
        'New members can’t get in here, and disabled phones may still work. Check the reader’s power and internet connection.',
    },
    current: {
      label: 'Up to date',
      message: 'This reader is fetching the list of who may come in.',
    },
  },
  readerEditor: {
    createTitle: 'New reader',
    editTitle: 'Edit reader',
    kind: 'Type of reader',
    label: 'Name that members see',
    labelExample: 'e.g. Main entrance',
    bleName: 'Bluetooth name',
    bleNameExample: 'e.g. VARCO-MAIN',
    bleNameHint:
      'Phones find the reader by its Bluetooth name. Enter it exactly as it is set in the reader, capitals included.',
    updated: 'Reader saved',
  },
  readerDeletion: {
    action: 'Delete reader',
    title: 'Delete {{label}}?',
    message:
      'Members will no longer be able to open it from the app, and its token will stop working. Past entries are kept.',
    done: 'Reader deleted',
  },
  token: {
    issue: 'Issue token',
    replace: 'Replace token',
    replaceTitle: 'Replace the token?',
    replaceMessage:
      'The current token stops working at once. {{label}} won’t learn of new members or disabled phones until you enter the new one.',
    title: 'Token for {{label}}',
    hint: 'Shown only once. Treat it like a key, and give it only to whoever sets up the reader.',
    fields: { token: 'Token', accessListUrl: 'Access list address' },
    share: 'Share',
    shareFailed: 'Couldn’t share. Select the text and copy it instead.',
    hide: 'I’ve saved it',
    leaveTitle: 'Have you saved the token?',
    leaveMessage: 'It can’t be shown again. If you lose it, you’ll need to replace it.',
    leave: 'Yes, go back',
  },
  staff: {
    title: 'Staff accounts',
    summary: 'Add or remove colleagues',
    ownAccount: 'Your account',
    accessHint:
      'Every staff account can manage members, lessons, programmes, readers and other staff. Only a colleague can remove yours.',
    add: 'Add a colleague',
    email: 'Colleague’s e-mail',
    emailExample: 'name@example.com',
    addHint:
      'They’ll get a password-reset e-mail to choose their password, and the same access as you. Use an address that has no Varco account yet.',
    submit: 'Add and send e-mail',
    added: 'Account added',
    actions: 'Actions for {{email}}',
    resend: 'Send password e-mail again',
    emailSent: 'E-mail sent',
    emailHint: '{{email}} can choose a password from the link we sent.',
    emailFailed: 'The password e-mail wasn’t sent. Send it again from the account’s menu.',
  },
  staffRemoval: {
    action: 'Remove account',
    title: 'Remove this account?',
    message: '{{email}} will lose access at once.',
    revokedTokens_one:
      'The token they issued for {{labels}} will stop working. Issue a new one to keep that reader up to date.',
    revokedTokens_other:
      'The tokens they issued for these readers will stop working: {{labels}}. Issue new ones to keep them up to date.',
    done: 'Account removed',
  },
};
