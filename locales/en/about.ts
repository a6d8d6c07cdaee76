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
      'Your pay, dates and settings are stored only here. There is no account, no advertising and no backup, so a new phone starts empty.',
    limits: 'What the estimate leaves out',
    limitsText:
      'Amounts are before tax and insurance. Unpaid leave, absences, night and holiday premiums, investment returns and your company’s own rules are not counted. Your payslip and your employer’s calculation come first.',
    fonts: 'Fonts',
    fontsText:
      'Nunito (© 2014 The Nunito Project Authors) and Space Mono (© 2016 The Space Mono Project Authors), under the SIL Open Font License 1.1. Material Design Icons (Pictogrammers), under the Apache License 2.0.',
  },
};
