import { replaceEqualDeep } from '@tanstack/react-query';

function isEqual(left: unknown, right: unknown): boolean {
  return replaceEqualDeep(left, right) === left;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

/**
 * Applies the changes from `initial` to `edited` onto `current`, so that a PUT keeps what others have saved
 * since the form was filled from `initial`. Where both changed a value, objects merge by key, arrays of strings
 * merge as sets, and otherwise `edited` wins.
 */
export function mergeChanges<Value>(initial: Value, edited: Value, current: Value): Value {
  if (isEqual(initial, edited)) return current;
  if (isEqual(initial, current)) return edited;
  if (isRecord(initial) && isRecord(edited) && isRecord(current)) {
    const keys = Object.keys({ ...current, ...edited });
    return Object.fromEntries(
      keys.map((key) => [key, mergeChanges(initial[key], edited[key], current[key])]),
    ) as Value;
  }
  if (isStringArray(initial) && isStringArray(edited) && isStringArray(current)) {
    const isRemoved = (item: string): boolean =>
      initial.includes(item) && !(edited.includes(item) && current.includes(item));
    return [...new Set([...current, ...edited])].filter((item) => !isRemoved(item)) as Value;
  }
  return edited;
}
