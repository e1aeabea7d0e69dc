export default {
  title: 'Contacts',
  count_one: '{{count, number}} person',
  count_other: '{{count, number}} people',
  subtitle: 'Only you can see them',
  search: 'Search contacts',
  offline: 'Offline. You can edit contacts when you’re back.',
  actions: {
    add: 'Add a contact',
    import: 'Import address book',
    startChat: 'Start a chat',
    copyEmail: 'Copy email address',
  },
  deleted: 'Deleted {{name}}',
  empty: {
    title: 'Add the people you work with',
    message: 'They’ll be suggested when you share something or start a chat.',
  },
  noMatches: {
    title: 'No one matches “{{query}}”',
    message: 'Check the spelling, or add them as a new contact.',
    offlineMessage: 'Check the spelling.',
  },
  unavailable: {
    title: 'Your contacts aren’t on this device yet',
    offline: 'They appear by themselves as soon as you’re back online.',
    failed: 'They couldn’t be loaded. Sheaf keeps trying.',
  },
  form: {
    addTitle: 'New contact',
    editTitle: 'Edit contact',
    name: 'Name',
    namePlaceholder: 'Optional',
    email: 'Email address',
    emailPlaceholder: 'name@example.com',
    invalidEmail: 'Enter an address like name@example.com',
    duplicate: 'This address is already saved as {{name}}',
  },
  chat: {
    title: '{{name}} and {{userName}}',
    invited: '{{name}} isn’t on Sheaf yet, so we emailed an invitation',
    notAdded: 'Couldn’t add {{name}}. Try again from Members.',
  },
  import: {
    subtitle: '.vcf or .csv',
    heading: 'Bring your contacts along',
    message: 'Export them from your mail provider or phone, then choose the file here.',
    directionsLabel: 'How to get the file',
    privacy: 'The file stays on this device. Only names and email addresses are saved.',
    showDirections: 'Show directions',
    viewContacts: 'View contacts',
    importing: 'Importing contacts',
    summary: '{{addedCount, number}} added, {{skippedCount, number}} skipped',
    // The no-break space moves the last count to the next line together with its word.
    summaryWithMerged: '$t(import.summary), {{mergedCount, number}}\u00a0merged',
    skippedNote: 'Skipped entries have no valid email address.',
    mergedNote: 'Merged entries repeat an address that you already have.',
    interrupted: 'Check your connection and try again. Nobody will be added twice.',
    refused: {
      unsupported: 'Choose a .vcf file, or a .csv file with a column of email addresses.',
      fileTooLarge: {
        title: 'This file is too large',
        message: 'The limit is {{size}}. Export without photos, or in several parts.',
      },
      tooManyContacts: {
        title: 'That’s too many contacts',
        message: 'You can keep up to {{contactCount, number}}. Nothing was imported.',
      },
    },
    providers: {
      gmail: {
        name: 'Gmail or Google',
        steps: [
          'Open contacts.google.com on a computer.',
          'Select the contacts, then choose More actions and Export.',
          'Pick Google CSV or vCard.',
        ],
      },
      outlook: {
        name: 'Outlook or Hotmail',
        steps: [
          'Open outlook.com on a computer and go to People.',
          'Choose Manage contacts, then Export contacts.',
          'Pick All contacts and choose Export.',
        ],
      },
      yahoo: {
        name: 'Yahoo Mail',
        steps: [
          'Open mail.yahoo.com on a computer and go to Contacts.',
          'Open the More options menu.',
          'Choose Export to CSV file.',
        ],
      },
      iphone: {
        name: 'iPhone',
        steps: [
          'Open Contacts and go to Lists.',
          'Touch and hold All Contacts, then choose Export.',
          'Keep the email addresses selected, and choose Save to Files.',
        ],
      },
      android: {
        name: 'Android',
        steps: [
          'Open Contacts and go to Organize, or Fix & manage. On a Samsung, go to Manage contacts.',
          'Choose Export to file, or Export.',
          'Save the .vcf file.',
        ],
      },
    },
  },
} as const;
