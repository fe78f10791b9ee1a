import { getEmulatorHosts, type EmulatorHosts } from '../emulators';
import { startNetworkProxy, type NetworkProxy } from '../networkProxy';
import { DEFAULT_PHONE_NAME, type NetworkRequest } from './devServerSchemas';

/** Gives each simulated phone its own proxy, so that one can go offline while another works. */
export class ProxyRegistry {
  private readonly proxiesByPhoneName = new Map<string, Promise<NetworkProxy>>();

  constructor(private readonly defaultPhoneHosts: EmulatorHosts) {}

  /** Starts the phone's proxy on the first call. Returns its addresses. */
  async setNetworkMode({ phoneName, mode }: NetworkRequest): Promise<EmulatorHosts> {
    const listenHosts = phoneName === DEFAULT_PHONE_NAME ? this.defaultPhoneHosts : undefined;
    const pendingProxy =
      this.proxiesByPhoneName.get(phoneName) ?? startNetworkProxy(getEmulatorHosts(), listenHosts);
    this.proxiesByPhoneName.set(phoneName, pendingProxy);
    const proxy = await pendingProxy;
    proxy.setMode(mode);
    return proxy.hosts;
  }
}
