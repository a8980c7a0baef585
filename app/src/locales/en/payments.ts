export const payments = {
  status: {
    paid: 'Paid',
    notPaid: 'Not paid',
    due: 'Due',
    stillDue: '{{amount}} still due',
    covered: 'Covered by credit',
  },
  paidOn: 'Paid {{day}}',
  difference: { short: '{{amount}} less than the amount', over: '{{amount}} more than the amount' },
} as const;
