import { EventEmitter } from 'node:events';

/** The event interface that AppState and react-native-tts share. */
export const createFakeEmitter = () => {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    emit: (name, event) => emitter.emit(name, event),
    addEventListener: (name, listener) => {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
};
