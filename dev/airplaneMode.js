import { AxiosError } from 'axios';
import { apiClient } from '../api/client';

/** Fails every API request without a reply while `device` is in airplane mode. */
export function installAirplaneMode(device) {
  apiClient.interceptors.request.use((config) => {
    if (device.getState().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
}
