import { getServices } from '../../src/services';
import { createHeadlessDevice } from '../testing/createHeadlessDevice';
import { SimulatedNetwork } from './SimulatedNetwork';

/** The app's real services on a headless device, whose process can die before any adapter call. */
export class SimulatedPhone {
  #deviceFault = null;
  #processDeath;
  #isRunning = false;

  constructor(baseUrl, recorder) {
    this.recorder = recorder;
    this.network = new SimulatedNetwork(recorder);
    this.device = createHeadlessDevice({ baseUrl });
    this.device.flags.setItem('hasSeenIntroduction', 'true');
  }

  get controls() {
    return this.device.controls;
  }

  /** The signed-in agent's services, or null. */
  get agent() {
    return this.services.sessionStore.getState().agent;
  }

  planFaults({ networkFaults, deviceFault }) {
    this.network.plannedFaults = [...networkFaults];
    this.#deviceFault = deviceFault && { ...deviceFault, callCount: 0 };
    this.controls.setDiskFull(false);
  }

  async stopFaults() {
    this.planFaults({ networkFaults: [], deviceFault: null });
    await this.network.stopFaults();
    this.controls.setOnline(true);
  }

  #takeDueFault(adapterName) {
    const fault = this.#deviceFault;
    if (fault?.adapterName !== adapterName || fault.callCount++ < fault.callIndex) return null;
    this.#deviceFault = null;
    this.recorder.recordFault(fault.kind, `${adapterName} callIndex=${fault.callIndex}`);
    return fault;
  }

  /** A signature is written at Save. Photos are older, so the system is assumed to have flushed them. */
  #truncateSignatureFiles() {
    const paths = this.controls.listFiles().filter((path) => path.endsWith('.png'));
    paths.forEach(this.controls.truncateFile);
  }

  #startProcess() {
    this.device = this.controls.restart();
    this.services = getServices(this.device);
    this.#isRunning = true;
    this.#processDeath = new Promise((resolve) => {
      this.controls.setCallListener((adapterName) => {
        const fault = this.#takeDueFault(adapterName);
        if (!fault) return;
        if (fault.kind === 'DISK_FULL') {
          this.controls.setDiskFull(true);
          return;
        }
        if (fault.kind === 'POWER_LOSS') this.#truncateSignatureFiles();
        this.stopProcess();
        resolve();
      });
    });
    this.controls.setBackgroundHandler(this.services.background.handleLocationFixes);
    this.controls.interceptRequests((config, send) =>
      this.controls.getState().isOnline ? this.network.handleRequest(config, send) : send(),
    );
    this.services.startForegroundTriggers();
  }

  stopProcess() {
    this.#isRunning = false;
    this.controls.terminate();
  }

  /** Runs `work` in the open app. Resolves with undefined if the process dies first. */
  runInApp(work) {
    if (!this.#isRunning) this.#startProcess();
    return Promise.race([this.services.session.restore().then(work), this.#processDeath]);
  }

  /** Moves the wall clock without running timers, as when the phone sleeps. */
  skipTime(durationMs) {
    this.controls.setClock(this.device.clock.now() + durationMs);
  }

  signIn({ employeeId, password }) {
    return this.services.session.signIn({ identifier: employeeId, password });
  }

  async waitUntilSyncIsIdle() {
    const syncStore = this.agent?.syncStore;
    if (!syncStore?.getState().isSyncing) return;
    let unsubscribe;
    await new Promise((resolve) => {
      unsubscribe = syncStore.subscribe(({ isSyncing }) => isSyncing || resolve());
    });
    unsubscribe();
  }
}
