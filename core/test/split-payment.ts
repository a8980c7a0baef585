/** Tests give a reading's payment among the reading's own fields. This takes the two apart. */
export const splitPayment = ({ paid, paidOn = null, paidAmount = null, paymentId = null, ...reading }) => ({
  reading,
  payment: paid ? { paid, paidOn, paidAmount, paymentId } : undefined,
});
