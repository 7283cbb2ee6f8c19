/** A refusal that the operator can resolve. It is printed without a stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
