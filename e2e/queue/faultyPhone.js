import { setTimeout as sleep } from 'node:timers/promises';
import { AxiosError, getAdapter } from 'axios';
import { apiClient } from '../../api/client';
import { createItemSender } from '../../api/queueItems';
import { createOfflineQueue } from '../../services/offlineQueue/offlineQueue';
import { createMemoryFiles, createMemoryStorage } from '../../test/storage';

export const FAULTS = [
  'dropRequest',
  'dropReply',
  'failBeforeServer',
  'failAfterServer',
  'restartBeforeReply',
];

const sendOverHttp = getAdapter('http');

function createFaultError(fault, config) {
  const response = fault.startsWith('fail') ? { status: 503, headers: {}, config } : undefined;
  return new AxiosError(fault, AxiosError.ERR_NETWORK, config, {}, response);
}

/** The app's real queue and HTTP client, on a network that suffers `faults`, one per request. */
export class FaultyPhone {
  isOnline = true;
  faultCounts = {};
  /** The labels of the items whose refusal the user was shown. */
  refusedLabels = new Set();
  storageErrors = [];
  storage = createMemoryStorage();

  constructor({ user, jpeg, faults }) {
    this.user = user;
    this.faults = faults;
    this.files = {
      ...createMemoryFiles(),
      createUploadPart: async () => new Blob([jpeg], { type: 'image/jpeg' }),
    };
    apiClient.defaults.adapter = (config) => this.sendWithFault(config);
  }

  async sendWithFault(config) {
    const fault = this.faults.shift();
    if (!fault) return sendOverHttp(config);
    this.faultCounts[fault] = (this.faultCounts[fault] ?? 0) + 1;
    if (fault !== 'dropRequest' && fault !== 'failBeforeServer') {
      await sendOverHttp({ ...config, validateStatus: null });
    }
    if (fault === 'restartBeforeReply') await this.restart();
    throw createFaultError(fault, config);
  }

  restart() {
    this.queue?.stop();
    this.queue = createOfflineQueue({
      userId: this.user.id,
      storage: this.storage,
      files: this.files,
      send: createItemSender({ token: this.user.token, files: this.files }),
      isOnline: () => this.isOnline,
      refresh: async () => {},
      onError: (error) => this.storageErrors.push(error),
    });
    return this.queue.start();
  }

  async perform(action) {
    if (action.kind === 'photo') {
      await this.queue.addPhoto({ ...action.payload, uri: 'file:///photo.jpg' });
    } else if ((await this.queue.submit(action)).status === 'refused') {
      this.refusedLabels.add(action.label);
    }
  }

  /** Goes online, taps Retry on failed photos, and reads the refusals once nothing is pending. */
  async drain() {
    this.isOnline = true;
    const getItems = () => this.queue.getSnapshot().items;
    while (getItems().some((item) => item.status !== 'refused')) {
      const failedItems = getItems().filter((item) => item.status === 'failed');
      await Promise.all(failedItems.map(this.queue.retry));
      this.queue.flush();
      await sleep(5);
    }
    getItems().forEach((item) => this.refusedLabels.add(item.label));
    this.queue.stop();
  }
}
