export const leaving = {
  leaving: {
    lastDay: 'Last working day',
    dayBefore: 'A day earlier',
    dayAfter: 'A day later',
    owed: 'Severance owed',
    afterTax: 'After tax',
    curve: 'A chart of the severance owed for each last working day',
    mark_unlock: 'First paid',
    mark_anniversary: 'Anniversary {{years}}',
    mark_raise: 'Raise fully reflected',
    statement: 'Statement',
    leavingDay: 'Leaving date (퇴직일)',
    serviceDays: 'Days of service',
    averageWage: 'Average daily wage',
    dueDay: 'To be paid by',
    lateInterest:
      'After that it carries {{percent}}% interest a year. A claim lapses after {{years}} years.',
    irp: 'Above {{amount}} and under age {{age}}, it goes into an IRP account and the tax is deferred.',
    tooShort: 'Nothing is owed: your service is under a year.',
    tooFewHours: 'Nothing is owed: too few of your days are at 15 hours a week or more.',
    owedFrom: 'Work through {{date}} to qualify.',
    never: 'On the hours that you entered, none will be.',
    disclaimer:
      'These are estimates, with tax for reference only. Nothing on this screen is saved.',
  },
  advice: {
    plain: '{{words}}.',
    onAverageWage: '{{words}}, if your employer pays on the average wage.',
    qualify: '{{days}} more and you qualify for about {{amount}}',
    betterDay: 'With {{date}} as your last day you get {{amount}} more after tax',
    bestDay: 'After tax, this is the best day within two weeks either way',
    fall: 'As your lower pay counts, it falls by {{amount}} up to {{date}}',
    raise: 'Work through {{date}} and your raise counts in full, for {{amount}} more',
    annualLeave:
      'Work through {{date}} and you also earn {{days}} of annual leave (five or more workers, 80% attendance)',
  },
  payout: {
    title: 'Check a payout',
    stated: 'Employer’s amount, before tax',
    payslips: 'Three months’ actual pay (optional)',
    payslipsHelp:
      'Pay, allowances and overtime before tax for {{dates}}, without bonus or leave pay.',
    inUse:
      'From the actual pay that you typed. The advice and the chart follow your salary history.',
    fromOwed: 'Against the estimate',
    fromAverage: 'Against the average wage',
    fromOrdinary: 'Against the ordinary wage',
    lower:
      'Your employer’s amount is lower. They may have counted other items, so ask for their working first. The labour ministry gives advice on 1350.',
    belowOrdinary:
      'It meets the average-wage figure, but is lower than the ordinary-wage one. Ask which they used. The labour ministry gives advice on 1350.',
    enough: 'Your employer’s amount is as much as the estimate, or more.',
  },
};
