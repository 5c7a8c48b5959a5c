import { EventEmitter } from 'node:events';

import type { Device } from '@/device/device';

import { SchematicMap } from '../../dev/stand-ins/schematic-map';
import { TextDatePicker } from '../../dev/stand-ins/text-date-picker';

/** A `Device` in memory, with the controls and records that tests need. */
export function createTestPhone(initialLinkPath?: string) {
  const secureItems = new Map<string, string>();
  const sharedTexts: string[] = [];
  const emitter = new EventEmitter();
  let isOnline = true;

  function subscribe(eventName, listener) {
    emitter.on(eventName, listener);
    return () => void emitter.off(eventName, listener);
  }

  const device: Device = {
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    DatePicker: TextDatePicker,
    Map: SchematicMap,
    subscribeToNetwork(listener) {
      listener(isOnline);
      return subscribe('network', listener);
    },
    subscribeToLinks(listener) {
      if (initialLinkPath) listener(initialLinkPath);
      initialLinkPath = undefined;
      return subscribe('link', listener);
    },
    shareText: async (text) => void sharedTexts.push(text),
  };

  return {
    device,
    secureItems,
    sharedTexts,
    openLink: (path: string) => void emitter.emit('link', path),
    setOnline(newState: boolean) {
      isOnline = newState;
      emitter.emit('network', newState);
    },
  };
}
