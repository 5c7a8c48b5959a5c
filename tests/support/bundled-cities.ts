import { readFileSync } from 'node:fs';

import type { City } from '@/api/schema';

export const BUNDLED_CITIES: City[] = readFileSync('server/src/farelane/cities/cities.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
