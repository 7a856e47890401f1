export const STARTUP_TEXT = {
  loading: 'Opening your register',
  tryAgain: 'Try again',
  openFailed: {
    title: 'Your register didn’t open',
    message:
      'Nothing has been deleted. Check that the phone has free storage and try again. If it never opens, reinstall FlagDocket and restore your latest JSON packet. Reinstalling erases the copy on this phone.',
  },
  newerVersion: {
    title: 'Update FlagDocket',
    message:
      'A newer version of the app saved this register. It is untouched, and will open once you update.',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Everything you saved is still there.',
  },
} as const;
