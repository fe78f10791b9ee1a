/** Returns the path of the preview, without the dev panel, as the phone `phoneName`. */
export function getPreviewPath(phoneName: string) {
  return `/?panel=off&phone=${phoneName}`;
}
