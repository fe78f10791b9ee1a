// The Firestore emulator answers a read in a transaction that lost a lock with INVALID_ARGUMENT,
// which the Admin SDK does not retry. Loading this module reports it as ABORTED, which it does.
const { Firestore, GrpcStatus } = require('firebase-admin/firestore');

const { runTransaction } = Firestore.prototype;

Firestore.prototype.runTransaction = function runRetryableTransaction(applyChanges, options) {
  async function runAttempt(transaction) {
    try {
      return await applyChanges(transaction);
    } catch (error) {
      if (error.details === 'Transaction is invalid or closed.') error.code = GrpcStatus.ABORTED;
      throw error;
    }
  }
  return runTransaction.call(this, runAttempt, options);
};
