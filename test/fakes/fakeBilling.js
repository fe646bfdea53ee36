import { createLocalStore } from '../../dev/localStore';
import { createFakeStorage } from './fakeStorage';

/** The local store over its own storage, as a store account is off the device. */
export const createFakeBilling = ({ clock } = {}) =>
  createLocalStore({ storage: createFakeStorage(), clock });
