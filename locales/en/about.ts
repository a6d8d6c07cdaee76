export const about = {
  consent: {
    collection: 'I agree to the collection of usage data',
    overseasTransfer: 'I agree to its transfer to the United States',
    both: 'Data is sent only when both are ticked. Your salary and dates are never sent.',
    unset: 'This build has no analytics server, so nothing is sent, whatever you choose.',
    items: 'Collected',
    itemsText:
      'A random ID, and that you opened the app, a screen or the desk clock, finished set-up, or use a widget.',
    purpose: 'Purpose',
    purposeText: 'To learn which features are used, and improve them.',
    transfer: 'Transfer',
    transferText: 'To the United States, over an encrypted connection, while you use the app.',
    recipient: 'Recipient',
    retention: 'Kept for',
    notSet: 'None in this build',
    refusal: 'Refusing',
    refusalText: 'Leave either box empty, or untick it later in About. Every feature still works.',
  },
  about: {
    device: 'On this device only',
    deviceText:
      'Your pay, dates and settings are stored only here. There is no account and no advertising. A new phone starts empty: save a backup in Settings and restore it there.',
    limits: 'What the estimate leaves out',
    limitsText:
      'Amounts are before tax and insurance. Missed days, leave that does not count as service, investment returns and your company’s own rules are left out. Your payslip and your employer’s calculation come first.',
    fonts: 'Fonts',
    fontsText:
      'Nunito (© 2014 The Nunito Project Authors) and Space Mono (© 2016 The Space Mono Project Authors), under the SIL Open Font License 1.1. Material Design Icons (Pictogrammers), under the Apache License 2.0.',
    install: 'Add it to your home screen',
    installText:
      'On an iPhone, choose “Add to Home Screen” under Safari’s Share button. On Android or a computer, choose “Install” in the browser’s menu. It opens without a connection.\n\nSafari clears a site’s data after seven days without a visit, unless it is installed. An iPhone’s home-screen app starts empty, so save a backup in Settings, install, then restore.',
  },
  web: {
    newBuild: 'A new version is ready.',
    restart: 'Restart',
    storageRisk: 'This browser may clear your data. Back it up and install the app.',
    howToKeep: 'See how',
  },
};
