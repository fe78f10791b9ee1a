/** Tests the `code` property that the Admin SDK sets on its errors, such as `auth/user-not-found`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
