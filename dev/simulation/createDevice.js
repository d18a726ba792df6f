/** A simulated phone: the app's real store on storage that can stop between any two writes. */
import { setImmediate as waitForIdle } from 'node:timers/promises';

import createAppStore from '../../mobile/src/store/createAppStore';
import { selectSessionStatus, signIn } from '../../mobile/src/store/session';
import createMemoryStorage from '../fakes/createMemoryStorage';
import createTestServices from '../fakes/createTestServices';
import { createFakeNetwork } from '../fakes/deviceSignals';
import createRequestQueue from './createRequestQueue';

const createSilentSocket = () => ({ close() {} });

export default function createDevice({ apiBaseUrl, sendRequest, login, clockOffsetMs }) {
  const storedValues = { keyValueStorage: new Map(), secureStorage: new Map() };
  const network = createFakeNetwork();
  let app = null;

  function launchApp() {
    const launch = { requests: createRequestQueue(sendRequest), remainingWriteCount: Infinity };
    const services = createTestServices({
      apiBaseUrl,
      network,
      httpAdapter: launch.requests.httpAdapter,
      createWebSocket: createSilentSocket,
    });
    launch.crash = new Promise((resolve) => {
      for (const [name, values] of Object.entries(storedValues)) {
        services[name] = createMemoryStorage(values);
        services[name].beforeWrite = () => {
          if (launch.remainingWriteCount-- > 0) return null;
          launch.hasCrashed = true;
          resolve(false);
          return new Promise(() => {});
        };
      }
    });
    return Object.assign(launch, createAppStore(services));
  }

  const device = {
    network,
    clockOffsetMs,
    getState: () => app.store.getState(),
    advanceRequest: (fault) => app.requests.advance(fault),
    deliverDelayedRequest: () => app.requests.deliverDelayedRequest(),

    /** Resolves to true once `action` has finished, or to false if the app crashed first. */
    dispatch: (action) => Promise.race([app.store.dispatch(action).then(() => true), app.crash]),

    crashAfterWrites(writeCount) {
      app.remainingWriteCount = writeCount;
    },

    /** Ends the app without another write, as the operating system does. */
    kill() {
      device.crashAfterWrites(0);
      app.hasCrashed = true;
      app.stop();
    },

    async launch() {
      app = launchApp();
      await waitForIdle();
    },

    /** Lets background work finish, relaunches after a crash, and signs in again after a 401. */
    async recover() {
      await waitForIdle();
      if (app.hasCrashed) {
        device.kill();
        await device.launch();
      }
      if (selectSessionStatus(device.getState()) === 'signedIn') return;
      await device.dispatch(signIn(login));
      await device.recover();
    },

    /** Restarts from storage alone, online and with no further faults. */
    async endFaults() {
      device.kill();
      network.setOnline(true);
      await device.launch();
      await device.recover();
      await app.requests.release();
    },
  };
  return device;
}
