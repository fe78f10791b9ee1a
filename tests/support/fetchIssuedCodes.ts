import { getEmulatorHosts, PROJECT_ID } from '@/dev/emulators';

/** Returns the action codes that the Auth emulator would have mailed to `email`. */
export async function fetchIssuedCodes(email: string) {
  const url = `http://${getEmulatorHosts().auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.filter((code: { email: string }) => code.email === email);
}
