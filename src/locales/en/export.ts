export default {
  title: 'Export',
  formats: {
    pdf: { name: 'PDF', description: 'For reading and printing' },
    docx: { name: 'Word', description: 'For editing in Word, Pages or Docs' },
    xlsx: { name: 'Excel', description: 'With formulas, formats and comments' },
  },
  hint: {
    shareSheet: 'You get a copy to send or save. It won’t follow later edits.',
    download: 'A copy goes to your downloads. It won’t follow later edits.',
  },
  syncing: 'Saving your latest edits…',
  creating: 'Creating the file…',
  ready: {
    shareSheet: 'Ready · {{size}}',
    download: 'Downloaded · {{size}}',
  },
  deliverAgain: {
    shareSheet: 'Share again',
    download: 'Download again',
  },
  deliveryFailed: 'Couldn’t hand the file over. Check that this device has free storage.',
  failure: {
    failed: 'Couldn’t create the file. Your work is safe.',
    noAccess: 'You no longer have access to this.',
    tooManyCells:
      'Its spreadsheets have more than {{cellCount, number}} cells, too many to put on pages. Move the largest into a spreadsheet of its own.',
    tooLarge: 'The file would be over 30 MB. Split the content and export each part.',
  },
} as const;
